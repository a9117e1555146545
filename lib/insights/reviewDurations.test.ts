import { describe, expect, it } from 'vitest';
import { openTestStore } from '../../test/support/testStore';
import { recordReview } from '../journal/actions';
import { EMPTY_PROGRESS } from '../journal/progress';
import { AGAIN, GOOD } from '../scheduling/grade';
import { createRange } from '../util/collections';
import { estimateFirstPassRate, estimateQueueDurationMs, estimateReviewDurations } from './reviewDurations';

/** Gives each of 20 cards the same answers, so that the logs weigh as much as the defaults. */
async function recordAnswers(answers) {
    const { store } = await openTestStore();
    for (const index of createRange(20)) {
        for (const answer of answers) {
            await recordReview(store, { cardId: `card-${index}`, mode: 'flash', durationMs: 1000, ...answer });
        }
    }
    return store.getProgress();
}

describe('estimateReviewDurations', () => {
    it('moves from the defaults toward the logged durations', async () => {
        const progress = await recordAnswers([
            { grade: GOOD, durationMs: 40_000 },
            { grade: GOOD, durationMs: 2000 },
        ]);
        expect(estimateReviewDurations(progress)).toEqual({ acquisitionMs: 30_000, passMs: 5000 });
    });
});

describe('estimateQueueDurationMs', () => {
    it('counts the second step of a new card', () => {
        expect(estimateQueueDurationMs(EMPTY_PROGRESS, { new: 1, learning: 1, review: 1 })).toBe(28_000 + 2 * 8000);
    });
});

describe('estimateFirstPassRate', () => {
    it('falls when first reviews fail, even if later ones pass', async () => {
        expect(estimateFirstPassRate(await recordAnswers([{ grade: AGAIN }, { grade: GOOD }]))).toBeCloseTo(0.35);
    });

    it('rises when first reviews pass, even if later ones fail', async () => {
        expect(estimateFirstPassRate(await recordAnswers([{ grade: GOOD }, { grade: AGAIN }]))).toBeCloseTo(0.85);
    });
});
