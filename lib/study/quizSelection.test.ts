import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createTestCatalog, setEntitlement } from '../../test/support/testCatalog';
import { gradeCard, openTestStore } from '../../test/support/testStore';
import { setCardSuspended } from '../journal/actions';
import { AGAIN, EASY, GRADES } from '../scheduling/grade';
import { updateSettings } from '../settings/settings';
import { DAY_MS, HOUR_MS } from '../util/time';
import { orderQuizCards, parseQuizLength } from './quizSelection';
import { readStudyData } from './studyData';

const catalog = createTestCatalog(8);

function getOrderedIds(store, scope = {}) {
    return orderQuizCards(readStudyData(store, catalog), scope).map((card) => card.id);
}

function getOrderedObjectiveIds(store) {
    return orderQuizCards(readStudyData(store, catalog), {}).map((card) => card.objectiveId);
}

describe('orderQuizCards', () => {
    it('puts a due card before the weakest objective', async () => {
        const { store, clock } = await openTestStore();
        await gradeCard(store, '1.1/0', EASY);
        await gradeCard(store, '1.2/0', EASY);
        await gradeCard(store, '1.2/7', AGAIN);
        clock.advanceBy(DAY_MS);
        expect(getOrderedIds(store).slice(0, 2)).toEqual(['1.2/7', '1.1/0']);
    });

    it.each([1, 2, 3])('returns the first %i cards of the full order when two are due', async (maxCount) => {
        const { store, clock } = await openTestStore();
        await gradeCard(store, '1.2/0', AGAIN);
        await gradeCard(store, '1.2/1', AGAIN);
        clock.advanceBy(DAY_MS);
        const data = readStudyData(store, catalog);
        expect(orderQuizCards(data, {}, maxCount)).toEqual(orderQuizCards(data, {}).slice(0, maxCount));
    });

    it('takes five cards at a time from each objective, weakest first', async () => {
        const { store, clock } = await openTestStore();
        for (const cardId of ['1.1/0', '1.1/1', '1.2/0']) {
            await gradeCard(store, cardId, EASY);
        }
        clock.advanceBy(DAY_MS);
        const expected = [...Array(5).fill('1.2'), ...Array(5).fill('1.1'), '1.2'];
        expect(getOrderedObjectiveIds(store).slice(0, 11)).toEqual(expected);
    });

    it('uses up started objectives before it starts another', async () => {
        const { store, clock } = await openTestStore();
        await gradeCard(store, '1.2/0', EASY);
        clock.advanceBy(DAY_MS);
        expect(getOrderedObjectiveIds(store)).toEqual([...Array(8).fill('1.2'), ...Array(8).fill('1.1')]);
    });

    it('orders an objective by retrievability, with unseen cards after seen ones', async () => {
        const { store, clock } = await openTestStore();
        for (const cardId of ['1.1/6', '1.1/3']) {
            await gradeCard(store, cardId, EASY);
            clock.advanceBy(DAY_MS);
        }
        expect(getOrderedIds(store).slice(0, 3)).toEqual(['1.1/6', '1.1/3', '1.1/0']);
    });

    it('puts a card that was reviewed today last', async () => {
        const { store } = await openTestStore();
        await gradeCard(store, '1.1/0', EASY);
        expect(getOrderedIds(store).at(-1)).toBe('1.1/0');
    });

    it('ignores the new-card limit', async () => {
        const { store } = await openTestStore();
        await updateSettings(store, { newPerDay: 0 });
        expect(getOrderedIds(store, { objectiveId: '1.2' })).toHaveLength(8);
    });

    it('drops locked and unknown ids from chosen cards', async () => {
        const { store } = await openTestStore();
        expect(getOrderedIds(store, { cardIds: ['2.1/0', 'unknown', '1.2/3'] })).toEqual(['1.2/3']);
    });

    it('lists each unlocked, unsuspended card exactly once after any history', async () => {
        const allIds = catalog.cards.map((card) => card.id);
        const reviews = fc.array(fc.tuple(fc.constantFrom(...allIds), fc.constantFrom(...GRADES), fc.nat(48)));
        await fc.assert(
            fc.asyncProperty(reviews, fc.subarray(allIds), fc.boolean(), async (history, suspendedIds, isPro) => {
                const { store, clock } = await openTestStore();
                await setEntitlement(store, isPro);
                for (const [cardId, grade, elapsedHours] of history) {
                    await gradeCard(store, cardId, grade);
                    clock.advanceBy(elapsedHours * HOUR_MS);
                }
                await Promise.all(suspendedIds.map((cardId) => setCardSuspended(store, cardId, true)));
                const expected = allIds.filter((id) => !suspendedIds.includes(id) && (isPro || id.startsWith('1.')));
                expect(getOrderedIds(store).sort()).toEqual(expected);
            }),
        );
    });
});

describe('parseQuizLength', () => {
    it.each([
        ['25', 25],
        ['50', 50],
        ['5000', 10],
        ['many', 10],
        [undefined, 10],
    ])('reads %s as %i', (value, expected) => {
        expect(parseQuizLength(value)).toBe(expected);
    });
});
