import type { Progress } from '../journal/progress';
import type { QueueCounts } from '../study/queue';
import { sumBy } from '../util/math';
import { SECOND_MS } from '../util/time';

export interface ReviewDurations {
    /** A new card, or a review graded Again. */
    acquisitionMs: number;
    passMs: number;
}

const DEFAULT_REVIEW_DURATIONS: ReviewDurations = { acquisitionMs: 20 * SECOND_MS, passMs: 8 * SECOND_MS };

const DEFAULT_FIRST_PASS_RATE = 0.7;

/** The defaults count as this many reviews, so that a few quick taps do not skew an estimate. */
const PRIOR_REVIEW_COUNT = 20;

/** The user's mean time per review. */
export function estimateReviewDurations(progress: Progress): ReviewDurations {
    const days = [...progress.activityByDay.values()];
    const acquisitionCount = sumBy(days, (day) => day.acquisitions);
    const acquisitionTotalMs = sumBy(days, (day) => day.acquisitionDurationMs);
    const passCount = sumBy(days, (day) => day.reviews) - acquisitionCount;
    const passTotalMs = sumBy(days, (day) => day.durationMs) - acquisitionTotalMs;
    return {
        acquisitionMs: computeSmoothedMean(
            acquisitionTotalMs,
            acquisitionCount,
            DEFAULT_REVIEW_DURATIONS.acquisitionMs,
        ),
        passMs: computeSmoothedMean(passTotalMs, passCount, DEFAULT_REVIEW_DURATIONS.passMs),
    };
}

/** A new card is seen twice on its first day: once to learn it and once at its second step. */
export function estimateNewCardMs(progress: Progress): number {
    const { acquisitionMs, passMs } = estimateReviewDurations(progress);
    return acquisitionMs + passMs;
}

export function estimateQueueDurationMs(progress: Progress, counts: QueueCounts): number {
    const { passMs } = estimateReviewDurations(progress);
    return counts.new * estimateNewCardMs(progress) + (counts.learning + counts.review) * passMs;
}

/** The share of the user's first reviews that are not graded Again. */
export function estimateFirstPassRate(progress: Progress): number {
    const days = [...progress.activityByDay.values()];
    // Acquisitions are the reviews graded Again plus the first reviews that passed.
    const firstPassCount = sumBy(days, (day) => day.acquisitions - (day.reviews - day.passes));
    const firstReviewCount = sumBy(days, (day) => day.newIntroduced);
    return computeSmoothedMean(firstPassCount, firstReviewCount, DEFAULT_FIRST_PASS_RATE);
}

function computeSmoothedMean(total: number, reviewCount: number, defaultMean: number): number {
    return (total + PRIOR_REVIEW_COUNT * defaultMean) / (reviewCount + PRIOR_REVIEW_COUNT);
}
