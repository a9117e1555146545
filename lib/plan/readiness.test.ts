import { describe, expect, it } from 'vitest';
import { createPlanData, createReviewState } from '../../test/support/planFixtures';
import { TEST_START_TIME } from '../../test/support/testClock';
import { DAY_MS } from '../util/time';
import { computeReadiness } from './readiness';

/** Two free cards, weighted 25%, and one paid card, weighted 75%. Each seen card has a recall of 0.9 now. */
function createData(seenCount, isPro = true) {
    const cardStates = Array(seenCount).fill(createReviewState({ stability: 10, reviewedDaysAgo: 10 }));
    return createPlanData({ cardCount: 3, cardStates, isPro });
}

describe('computeReadiness', () => {
    it('is 0 before any review', () => {
        expect(computeReadiness(createData(0), TEST_START_TIME).recall).toBe(0);
    });

    it('counts unseen cards as 0', () => {
        expect(computeReadiness(createData(1), TEST_START_TIME).domains[0].recall).toBeCloseTo(0.45);
    });

    it('weights domains by the exam and not by card count', () => {
        expect(computeReadiness(createData(2), TEST_START_TIME).recall).toBeCloseTo(0.25 * 0.9);
    });

    it('counts locked cards as 0 even when they have progress', () => {
        expect(computeReadiness(createData(3, false), TEST_START_TIME).domains[1]).toMatchObject({
            isLocked: true,
            recall: 0,
        });
    });

    it('follows the forgetting curve', () => {
        expect(computeReadiness(createData(3), TEST_START_TIME + 80 * DAY_MS).recall).toBeCloseTo(0.5);
    });
});
