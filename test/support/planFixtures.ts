import { NO_ACTIVITY } from '../../lib/journal/dailyActivity';
import { EMPTY_PROGRESS } from '../../lib/journal/progress';
import { PLAN_EVENT_TYPE } from '../../lib/plan/studyPlan';
import { GOOD } from '../../lib/scheduling/grade';
import { formatStudyDay, getStudyDayStart, getStudyTime } from '../../lib/scheduling/studyDay';
import { SETTINGS_RECORD } from '../../lib/settings/settings';
import { DAY_MS, MINUTE_MS } from '../../lib/util/time';
import { createTestCatalog } from './testCatalog';
import { createTestClock } from './testClock';

const time = getStudyTime(createTestClock());

export async function skipYield() {}

export function formatDateInDays(dayCount) {
    return formatStudyDay(time.today + dayCount);
}

export function createReviewState({ stability = 10, reviewedDaysAgo = 1, dueInDays = 30 } = {}) {
    return {
        state: 'review',
        stepIndex: 0,
        stability,
        difficulty: 5,
        due: getStudyDayStart(time.today + dueInDays, 0),
        scheduledDays: reviewedDaysAgo + dueInDays,
        lastReview: time.now - reviewedDaysAgo * DAY_MS,
        lastStudyDay: time.today - reviewedDaysAgo,
        lastGrade: GOOD,
        reps: 3,
        lapses: 0,
    };
}

export function createPlan({ daysUntilExam, ageDays = 0, minutesPerDay = 20, ...fields }) {
    return {
        startDay: time.today - ageDays,
        examDay: time.today + daysUntilExam,
        minutesPerDay,
        totalMs: (ageDays + daysUntilExam) * minutesPerDay * MINUTE_MS,
        newCardMs: 28_000,
        isPro: true,
        ...fields,
    };
}

/**
 * StudyData over `cardCount` cards, a multiple of 3, of which the first `coreCount` are core.
 * `cardStates` go to the first cards in order. `activityByDaysAgo` holds partial DailyActivity values.
 */
export function createPlanData({
    cardCount = 300,
    coreCount = cardCount,
    daysUntilExam = null,
    cardStates = [],
    activityByDaysAgo = {},
    suspendedIds = [],
    plan = undefined,
    isPro = true,
    ...settings
} = {}) {
    const catalog = createTestCatalog(cardCount / 3);
    catalog.cards.forEach((card, index) => (card.core = index < coreCount));
    const progress = {
        ...EMPTY_PROGRESS,
        cardStates: new Map(cardStates.map((cardState, index) => [catalog.cards[index].id, cardState])),
        activityByDay: new Map(
            Object.entries(activityByDaysAgo).map(([daysAgo, activity]) => [
                time.today - Number(daysAgo),
                { ...NO_ACTIVITY, ...activity },
            ]),
        ),
        suspensions: new Map(suspendedIds.map((id) => [id, { isSet: true, at: time.now, id }])),
        otherEvents: plan === undefined ? [] : [{ id: 'plan', type: PLAN_EVENT_TYPE, at: time.now, payload: { plan } }],
    };
    const examDate = daysUntilExam === null ? null : formatDateInDays(daysUntilExam);
    return { catalog, progress, settings: { ...SETTINGS_RECORD.defaultValue, examDate, ...settings }, isPro, time };
}

/** A day of passes at the default speed. */
export function createPassActivity(minutes) {
    const reviews = (minutes * 60) / 8;
    return { reviews, passes: reviews, durationMs: minutes * MINUTE_MS };
}
