import { describe, expect, it } from 'vitest';
import { createPassActivity, createPlan, createPlanData, createReviewState } from '../../test/support/planFixtures';
import { MINUTE_MS } from '../util/time';
import { findFinalReviewOffer } from './finalReview';

const weakState = createReviewState({ stability: 3, reviewedDaysAgo: 3 });

function findOffer(options) {
    return findFinalReviewOffer(
        createPlanData({ daysUntilExam: 10, newPerDay: 0, cardStates: [weakState], ...options }),
    );
}

describe('findFinalReviewOffer', () => {
    it.each([14, 1, 0])('makes an offer %i days before the exam', (daysUntilExam) => {
        expect(findOffer({ daysUntilExam }).cardIds).toEqual(['1.1/0']);
    });

    it.each([15, -1, null])('makes no offer %s days before the exam', (daysUntilExam) => {
        expect(findOffer({ daysUntilExam })).toBeNull();
    });

    it('makes no offer while a card is due', () => {
        expect(findOffer({ cardStates: [weakState, createReviewState({ dueInDays: 0 })] })).toBeNull();
    });

    it('orders cards by recall on exam day and not by recall today', () => {
        const weakerToday = createReviewState({ stability: 50, reviewedDaysAgo: 45 });
        const weakerOnExamDay = createReviewState({ stability: 3, reviewedDaysAgo: 1 });
        expect(findOffer({ cardStates: [weakerToday, weakerOnExamDay] }).cardIds).toEqual(['1.1/1', '1.1/0']);
    });

    it('excludes cards reviewed today', () => {
        expect(findOffer({ cardStates: [createReviewState({ stability: 1, reviewedDaysAgo: 0 })] })).toBeNull();
    });

    it('excludes cards that are almost certain to be recalled', () => {
        expect(findOffer({ cardStates: [createReviewState({ stability: 300 })] })).toBeNull();
    });

    it('excludes suspended and locked cards', () => {
        const options = { cardCount: 3, cardStates: Array(3).fill(weakState), isPro: false, suspendedIds: ['1.1/0'] };
        expect(findOffer(options).cardIds).toEqual(['1.2/0']);
    });

    it('limits a session to 50 cards', () => {
        expect(findOffer({ cardStates: Array(200).fill(weakState) }).cardIds).toHaveLength(50);
    });
});

describe('findFinalReviewOffer on the last day of a 20-minute plan', () => {
    const options = {
        daysUntilExam: 1,
        plan: createPlan({ daysUntilExam: 1 }),
        cardStates: Array(200).fill(weakState),
    };

    it('sizes the session to the time that is left', () => {
        const offer = findOffer({ ...options, activityByDaysAgo: { 0: createPassActivity(16) } });
        expect(offer.durationMs / MINUTE_MS).toBeCloseTo(4, 0);
    });

    it('reserves time for the new cards in the queue', () => {
        expect(findOffer({ ...options, newPerDay: 30 }).plannedMs).toBe(20 * MINUTE_MS - 30 * 28_000);
    });

    it('makes the session optional once the time is spent', () => {
        expect(findOffer({ ...options, activityByDaysAgo: { 0: createPassActivity(20) } }).plannedMs).toBe(0);
    });
});
