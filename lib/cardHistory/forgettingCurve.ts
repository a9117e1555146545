import { getRetrievabilityAt } from '../scheduling/scheduler';
import { createRange } from '../util/collections';
import { DAY_MS } from '../util/time';
import type { PastReview } from './reviewHistory';

/** More reviews than this would blur together on a phone. */
const MAX_PLOTTED_REVIEWS = 12;
const SAMPLE_INTERVAL_COUNT = 48;
/** How far the curve runs past the due time, as a share of the time before it. */
const TAIL_RATIO = 0.25;
const MIN_TAIL_MS = 3 * DAY_MS;

export interface CurvePoint {
    timestamp: number;
    retrievability: number;
}

/**
 * The chance of recall from the recent reviews until past `now` and the due time, with a point at `now`.
 * `history` must not be empty.
 */
export function buildForgettingCurve(history: readonly PastReview[], now: number): CurvePoint[] {
    const statesNewestFirst = history
        .slice(-MAX_PLOTTED_REVIEWS)
        .map((review) => review.cardState)
        .reverse();
    const start = statesNewestFirst[statesNewestFirst.length - 1].lastReview;
    const tailStart = Math.max(statesNewestFirst[0].due, now);
    const end = tailStart + Math.max((tailStart - start) * TAIL_RATIO, MIN_TAIL_MS);

    const sampleTimes = createRange(SAMPLE_INTERVAL_COUNT + 1).map(
        (index) => start + Math.round(((end - start) * index) / SAMPLE_INTERVAL_COUNT),
    );
    // A point on each side of a review draws its jump upright.
    const reviewTimes = statesNewestFirst.flatMap(({ lastReview }) => [lastReview - 1, lastReview]);
    return [...new Set([...sampleTimes, ...reviewTimes, now])]
        .filter((timestamp) => timestamp >= start)
        .sort((left, right) => left - right)
        .map((timestamp) => {
            const cardState = statesNewestFirst.find(({ lastReview }) => lastReview <= timestamp);
            return { timestamp, retrievability: getRetrievabilityAt(cardState, timestamp) };
        });
}
