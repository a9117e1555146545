import type { Progress } from '../journal/progress';
import type { QueueCounts } from '../study/queue';
import { sumBy } from '../util/math';
import { SECOND_MS } from '../util/time';

export interface ReviewDurations {
    /** A new card, or a review graded Again. */
    acquisitionMs: number;
    passMs: number;
}

export const DEFAULT_REVIEW_DURATIONS: ReviewDurations = { acquisitionMs: 20 * SECOND_MS, passMs: 8 * SECOND_MS };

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
export function estimateQueueDurationMs(progress: Progress, counts: QueueCounts): number {
    const { acquisitionMs, passMs } = estimateReviewDurations(progress);
    return counts.new * (acquisitionMs + passMs) + (counts.learning + counts.review) * passMs;
}

function computeSmoothedMean(totalMs: number, reviewCount: number, defaultMs: number): number {
    return (totalMs + PRIOR_REVIEW_COUNT * defaultMs) / (reviewCount + PRIOR_REVIEW_COUNT);
}
