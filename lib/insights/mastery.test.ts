import { describe, expect, it } from 'vitest';
import { createTestCatalog } from '../../test/support/testCatalog';
import { gradeCard, openTestStore } from '../../test/support/testStore';
import { AGAIN, EASY, GOOD } from '../scheduling/grade';
import { readStudyData } from '../study/studyData';
import { DAY_MS } from '../util/time';
import { getDomainMastery, getObjectiveMastery, rankWeakestObjectives } from './mastery';

const catalog = createTestCatalog(5);

function getFirstObjectiveMastery(store) {
    return getObjectiveMastery(readStudyData(store, catalog), catalog.objectives[0]);
}

function getRankedIds(store) {
    return rankWeakestObjectives(readStudyData(store, catalog)).map((objective) => objective.id);
}

describe('mastery', () => {
    it('is null until a card has been seen', async () => {
        const { store } = await openTestStore();
        expect(getFirstObjectiveMastery(store).mastery).toBeNull();
    });

    it('is the mean retrievability of the seen cards times the share seen', async () => {
        const { store, clock } = await openTestStore();
        await gradeCard(store, '1.1/0', GOOD);
        await gradeCard(store, '1.1/1', GOOD);
        // Retrievability is 0.5 after 9 times the stability.
        clock.advanceBy(9 * store.getProgress().cardStates.get('1.1/0').stability * DAY_MS);
        expect(getFirstObjectiveMastery(store).mastery).toBeCloseTo(0.5 * (2 / 5), 6);
    });

    it('covers all the cards of a domain', async () => {
        const { store } = await openTestStore();
        await gradeCard(store, '1.2/0', GOOD);
        expect(getDomainMastery(readStudyData(store, catalog), '1.0')).toBe(1 / 10);
    });

    it('counts a card as missed only while its last grade is Again', async () => {
        const { store } = await openTestStore();
        await gradeCard(store, '1.1/0', AGAIN);
        await gradeCard(store, '1.1/1', AGAIN);
        await gradeCard(store, '1.1/1', GOOD);
        expect(getFirstObjectiveMastery(store).missedCount).toBe(1);
    });
});

describe('rankWeakestObjectives', () => {
    it('ranks a failed objective as weaker than a passed one right after the reviews', async () => {
        const { store } = await openTestStore();
        await gradeCard(store, '1.1/0', EASY);
        await gradeCard(store, '1.2/0', AGAIN);
        expect(getRankedIds(store)).toEqual(['1.2', '1.1']);
    });

    it('ranks started objectives before the rest', async () => {
        const { store } = await openTestStore();
        await gradeCard(store, '1.2/0', EASY);
        expect(getRankedIds(store)).toEqual(['1.2', '1.1']);
    });

    it('leaves out a locked objective that has progress', async () => {
        const { store } = await openTestStore();
        await gradeCard(store, '2.1/0', AGAIN);
        expect(getRankedIds(store)).toEqual(['1.1', '1.2']);
    });
});
