import { describe, expect, it } from 'vitest';
import { createPassActivity, createPlanData, createReviewState } from '../../test/support/planFixtures';
import { selectCatchUpCardIds } from './catchUp';

function createOverdueStates(count, overdueDays) {
    return Array(count).fill(createReviewState({ reviewedDaysAgo: 20, dueInDays: -overdueDays }));
}

describe('selectCatchUpCardIds', () => {
    it('selects the 50 most overdue of 400 due cards, and no new card', () => {
        const cardStates = [...createOverdueStates(350, 5), ...createOverdueStates(50, 14)];
        const data = createPlanData({ cardCount: 600, cardStates });
        expect(selectCatchUpCardIds(data)).toEqual(data.catalog.cards.slice(350, 400).map((card) => card.id));
    });

    it('keeps the offer after a first session today', () => {
        const data = createPlanData({
            cardStates: createOverdueStates(200, 9),
            activityByDaysAgo: { 0: createPassActivity(8) },
        });
        expect(selectCatchUpCardIds(data)).toHaveLength(50);
    });

    it('makes no offer after one missed day', () => {
        expect(selectCatchUpCardIds(createPlanData({ cardStates: createOverdueStates(200, 1) }))).toBeNull();
    });

    it('makes no offer when one session clears the backlog', () => {
        expect(selectCatchUpCardIds(createPlanData({ cardStates: createOverdueStates(50, 14) }))).toBeNull();
    });

    it('does not count locked cards', () => {
        const data = createPlanData({ cardCount: 60, cardStates: createOverdueStates(60, 14), isPro: false });
        expect(selectCatchUpCardIds(data)).toBeNull();
    });
});
