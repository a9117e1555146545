import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { journalArbitrary } from '../../test/support/journalArbitrary';
import { TEST_START_TIME } from '../../test/support/testClock';
import { DAY_MS } from '../util/time';
import { buildForgettingCurve } from './forgettingCurve';
import { buildReviewHistory } from './reviewHistory';

const histories = journalArbitrary
    .map((entries) => buildReviewHistory(entries, 'alpha', new Set()))
    .filter((history) => history.length > 0);
// Negative offsets stand for a clock that was set back.
const timestamps = fc.integer({ min: -30, max: 900 }).map((days) => TEST_START_TIME + days * DAY_MS);

test('recall is 90% once as many days as the stability have passed', () => {
    const now = TEST_START_TIME + 10 * DAY_MS;
    const cardState = { stability: 10, lastReview: TEST_START_TIME, due: now };
    const currentPoint = buildForgettingCurve([{ cardState }], now).find((point) => point.timestamp === now);
    expect(currentPoint.retrievability).toBeCloseTo(0.9);
});

test('the curve is at 100% at each review and falls everywhere else', () => {
    fc.assert(
        fc.property(histories, timestamps, (history, now) => {
            const reviewTimes = history.map((review) => review.log.reviewedAt);
            return buildForgettingCurve(history, now).every(({ timestamp, retrievability }, index, points) =>
                reviewTimes.includes(timestamp)
                    ? retrievability === 1
                    : retrievability > 0 && retrievability < points[index - 1].retrievability,
            );
        }),
    );
});

test('the curve runs past the current time and the due time', () => {
    fc.assert(
        fc.property(histories, timestamps, (history, now) => {
            const endTime = buildForgettingCurve(history, now).at(-1).timestamp;
            expect(endTime).toBeGreaterThan(Math.max(now, history.at(-1).cardState.due));
        }),
    );
});
