import { estimateNewCardMs } from '../insights/reviewDurations';
import { DESIRED_RETENTION_RANGE, NEW_PER_DAY_RANGE } from '../settings/settings';
import type { StudyData } from '../study/studyData';
import type { YieldIfNeeded } from '../util/timeSlicer';
import { estimateRequiredMinutes, findHighestAffordableLimit, type PlanSearch } from './affordability';
import { forecastCurrentSettings, forecastScenario, overrideSettings, type ExamForecast } from './examForecast';
import { FINAL_REVIEW_DAY_COUNT } from './examWindow';
import { computePace } from './pace';
import type { PlanSettings, StudyPlan } from './studyPlan';
import { createBudget, getSpentTodayMs } from './timeBudget';

const CANDIDATE_RETENTIONS = [DESIRED_RETENTION_RANGE.minimum, 0.85, 0.9, 0.95];

/** Differences in predicted recall below this are simulation noise. */
const RECALL_TOLERANCE = 0.0025;

export interface PlanRequest {
    data: StudyData;
    /** Study days before the exam, today included. */
    dayCount: number;
    minutesPerDay: number;
}

export interface PlanProposal {
    plan: StudyPlan;
    proposed: ExamForecast;
    current: ExamForecast;
    /** True when the reviews of cards already seen take more than the given time, even with no new cards. */
    isOverBudget: boolean;
    /** The minutes a day that reach every card; null if the proposal does, or if no allowed limit does. */
    requiredMinutesPerDay: number | null;
}

/** Finds the settings with the highest predicted exam-day recall. `reportProgress` gets a ratio from 0 to 1. */
export async function proposePlan(
    { data, dayCount, minutesPerDay }: PlanRequest,
    yieldIfNeeded: YieldIfNeeded,
    reportProgress?: (ratio: number) => void,
): Promise<PlanProposal> {
    const budget = createBudget(data, dayCount, minutesPerDay);
    const search = { data, dayCount, budget, yieldIfNeeded };
    const current = await forecastCurrentSettings(data, dayCount, yieldIfNeeded);
    const candidates = await forecastCandidates(search, reportProgress);
    const isOverBudget = candidates.length === 0;
    const proposed = isOverBudget
        ? await forecastSettings(search, { newPerDay: 0, desiredRetention: DESIRED_RETENTION_RANGE.minimum })
        : selectBestForecast(candidates, data.settings.desiredRetention);
    return {
        plan: {
            startDay: data.time.today,
            examDay: data.time.today + dayCount,
            minutesPerDay,
            totalMs: Math.round(budget.remainingMs + getSpentTodayMs(data)),
            newCardMs: Math.round(estimateNewCardMs(data.progress)),
            isPro: data.isPro,
        },
        proposed,
        current,
        isOverBudget,
        requiredMinutesPerDay: proposed.pace.all.unreachedCount > 0 ? await estimateRequiredMinutes(search) : null,
    };
}

/**
 * For each retention: the highest limit that fits, and lower ones that still reach every card.
 * Coverage comes first: a retention above the lowest is a candidate only if it leaves no more cards unseen,
 * because an unseen card is a certain loss and the gain from a higher retention depends on the memory model.
 */
async function forecastCandidates(
    search: PlanSearch,
    reportProgress?: (ratio: number) => void,
): Promise<ExamForecast[]> {
    const candidates: ExamForecast[] = [];
    const sufficientLimits = listSufficientLimits(search);
    let highestLimit = getHighestUsefulLimit(search.data);
    for (const [index, desiredRetention] of CANDIDATE_RETENTIONS.entries()) {
        reportProgress?.((index + 1) / (CANDIDATE_RETENTIONS.length + 1));
        // A higher retention takes more time, so the previous result bounds this search.
        highestLimit = await findHighestAffordableLimit(search, desiredRetention, highestLimit);
        const maxUnreachedCount = candidates[0]?.pace.all.unreachedCount ?? Infinity;
        if (highestLimit < 0 || countUnreachedCards(search, highestLimit) > maxUnreachedCount) {
            break;
        }
        for (const newPerDay of [highestLimit, ...sufficientLimits.filter((limit) => limit < highestLimit)]) {
            candidates.push(await forecastSettings(search, { newPerDay, desiredRetention }));
        }
    }
    return candidates;
}

function countUnreachedCards({ data, dayCount }: PlanSearch, newPerDay: number): number {
    return computePace(overrideSettings(data, { newPerDay }), dayCount).all.unreachedCount;
}

/** The limit that introduces every unseen card today. With none left, the setting stays as it is. */
function getHighestUsefulLimit(data: StudyData): number {
    const { unseenCount, requiredNewPerDay } = computePace(data, 1).all;
    return unseenCount === 0 ? data.settings.newPerDay : (requiredNewPerDay ?? NEW_PER_DAY_RANGE.maximum);
}

/** The limits that finish the new cards just before the final review, and just before the exam. */
function listSufficientLimits({ data, dayCount }: PlanSearch): number[] {
    const limits = [dayCount - FINAL_REVIEW_DAY_COUNT, dayCount]
        .filter((count) => count > 0)
        .map((count) => computePace(data, count).all.requiredNewPerDay)
        .filter((limit): limit is number => limit !== null && limit > 0);
    return [...new Set(limits)];
}

/** Among near-equal forecasts, keeps closest to `currentRetention`, and then shows the cards sooner. */
function selectBestForecast(forecasts: readonly ExamForecast[], currentRetention: number): ExamForecast {
    const bestRecall = Math.max(...forecasts.map((forecast) => forecast.examReadiness.recall));
    const getRetentionDistance = ({ settings }: ExamForecast): number =>
        Math.round(100 * Math.abs(settings.desiredRetention - currentRetention));
    return forecasts
        .filter((forecast) => forecast.examReadiness.recall >= bestRecall * (1 - RECALL_TOLERANCE))
        .sort(
            (left, right) =>
                getRetentionDistance(left) - getRetentionDistance(right) ||
                right.settings.newPerDay - left.settings.newPerDay,
        )[0];
}

function forecastSettings(search: PlanSearch, settings: PlanSettings): Promise<ExamForecast> {
    const { data, dayCount, budget, yieldIfNeeded } = search;
    return forecastScenario({ data: overrideSettings(data, settings), dayCount, budget }, yieldIfNeeded);
}
