import { countDaysUntilExam } from '../exam/countdown';
import { estimateQueueDurationMs, estimateReviewDurations } from '../insights/reviewDurations';
import { getRetrievabilityAt, type CardState } from '../scheduling/scheduler';
import type { StudyDay } from '../scheduling/studyDay';
import { DESIRED_RETENTION_RANGE } from '../settings/settings';
import { getSeenCards } from '../study/activeCards';
import { countTodaysQueue } from '../study/queue';
import type { StudyData } from '../study/studyData';
import { sumBy } from '../util/math';
import { MINUTE_MS } from '../util/time';
import { FINAL_REVIEW_DAY_COUNT, getNoonTimestamp } from './examWindow';
import { computeFinalReviewMs, findActiveBudget, getSpentTodayMs, spendBudget } from './timeBudget';

const MAX_SESSION_CARD_COUNT = 50;

/** Less planned time than this is not worth another session. */
const MIN_PLANNED_MS = MINUTE_MS;

export interface FinalReviewOffer {
    /** Lowest predicted exam-day recall first. */
    cardIds: string[];
    durationMs: number;
    /** The time that the plan still has for final review today. At 0, the session is optional. */
    plannedMs: number;
}

/** Lowest exam-day recall first, without the cards that were reviewed `today` or have almost nothing to gain. */
export function rankForFinalReview<Entry extends { cardState: CardState }>(
    entries: readonly Entry[],
    today: StudyDay,
    examTimestamp: number,
): Entry[] {
    return entries
        .filter(({ cardState }) => cardState.lastStudyDay < today)
        .map((entry) => ({ entry, recall: getRetrievabilityAt(entry.cardState, examTimestamp) }))
        .filter(({ recall }) => recall < DESIRED_RETENTION_RANGE.maximum)
        .sort((left, right) => left.recall - right.recall)
        .map(({ entry }) => entry);
}

/** The next extra session in the last days before the exam. Null outside them, and while any card is due. */
export function findFinalReviewOffer(data: StudyData): FinalReviewOffer | null {
    const { progress, settings, time } = data;
    const daysUntilExam = countDaysUntilExam(settings.examDate, time.today);
    if (daysUntilExam === null || daysUntilExam < 0 || daysUntilExam > FINAL_REVIEW_DAY_COUNT) {
        return null;
    }
    const queueCounts = countTodaysQueue(data);
    if (queueCounts.learning + queueCounts.review > 0) {
        return null;
    }
    const rankedCards = rankForFinalReview(getSeenCards(data), time.today, getNoonTimestamp(time, daysUntilExam));
    const weakestCards = rankedCards.slice(0, MAX_SESSION_CARD_COUNT);
    if (weakestCards.length === 0) {
        return null;
    }
    const plannedMs = computePlannedMs(data, daysUntilExam, estimateQueueDurationMs(progress, queueCounts));
    const cardMs = estimateMeanCardMs(data, weakestCards);
    const sessionCards = plannedMs > 0 ? weakestCards.slice(0, Math.ceil(plannedMs / cardMs)) : weakestCards;
    return { cardIds: sessionCards.map(({ card }) => card.id), durationMs: sessionCards.length * cardMs, plannedMs };
}

/** `queueMs` is reserved for the new cards still in today's queue. */
function computePlannedMs(data: StudyData, daysUntilExam: number, queueMs: number): number {
    const budget = findActiveBudget(data);
    if (!budget) {
        return 0;
    }
    const plannedMs = computeFinalReviewMs(
        spendBudget(budget, queueMs),
        daysUntilExam,
        getSpentTodayMs(data) + queueMs,
    );
    return plannedMs >= MIN_PLANNED_MS ? plannedMs : 0;
}

/** Every card ends on a pass; one that is forgotten takes an acquisition first. */
function estimateMeanCardMs({ progress, time }: StudyData, entries: readonly { cardState: CardState }[]): number {
    const { acquisitionMs, passMs } = estimateReviewDurations(progress);
    const meanRecall = sumBy(entries, ({ cardState }) => getRetrievabilityAt(cardState, time.now)) / entries.length;
    return passMs + (1 - meanRecall) * acquisitionMs;
}
