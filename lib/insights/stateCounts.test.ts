import { describe, expect, it } from 'vitest';
import { createTestCatalog } from '../../test/support/testCatalog';
import { gradeCard, openTestStore } from '../../test/support/testStore';
import { setCardSuspended } from '../journal/actions';
import { AGAIN, EASY, GOOD } from '../scheduling/grade';
import { countCardsByState } from './stateCounts';

const cards = createTestCatalog().cards.slice(0, 5);

describe('countCardsByState', () => {
    it('counts each card under its state', async () => {
        const { store } = await openTestStore();
        await gradeCard(store, '1.1/0', GOOD);
        await gradeCard(store, '1.1/1', EASY);
        await gradeCard(store, '1.1/2', EASY);
        await gradeCard(store, '1.1/2', AGAIN);
        const expected = { new: 2, learning: 1, review: 1, relearning: 1, suspended: 0 };
        expect(countCardsByState(store.getProgress(), cards)).toEqual(expected);
    });

    it('counts a suspended card only as suspended', async () => {
        const { store } = await openTestStore();
        await gradeCard(store, '1.1/0', EASY);
        await setCardSuspended(store, '1.1/0', true);
        expect(countCardsByState(store.getProgress(), cards)).toMatchObject({ review: 0, suspended: 1 });
    });
});
