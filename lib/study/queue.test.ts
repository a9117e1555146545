import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTestCatalog, setEntitlement } from '../../test/support/testCatalog';
import { gradeCard, openTestStore } from '../../test/support/testStore';
import { setCardSuspended } from '../journal/actions';
import { AGAIN, EASY, GOOD, GRADES } from '../scheduling/grade';
import { updateSettings } from '../settings/settings';
import { DAY_MS, MINUTE_MS } from '../util/time';
import { buildQueue, countQueue, countTodaysQueue, findNextDue } from './queue';
import { readStudyData } from './studyData';

const catalog = createTestCatalog();

function getQueueIds(store, scope) {
    return buildQueue(readStudyData(store, catalog), scope).map((card) => card.id);
}

test('learning cards come first, then reviews by most overdue, then new cards', async () => {
    const { store, clock } = await openTestStore();
    await updateSettings(store, { newPerDay: 1 });
    await gradeCard(store, '1.2/1', EASY);
    clock.advanceBy(5 * DAY_MS);
    await gradeCard(store, '1.2/0', EASY);
    clock.advanceBy(20 * DAY_MS);
    await gradeCard(store, '1.2/2', AGAIN);
    clock.advanceBy(DAY_MS);
    expect(getQueueIds(store)).toEqual(['1.2/2', '1.2/1', '1.2/0', '1.1/0']);
});

test('one objective draws on the same daily allowance', async () => {
    const { store } = await openTestStore();
    await updateSettings(store, { newPerDay: 3 });
    await gradeCard(store, '1.1/0', GOOD);
    expect(getQueueIds(store, { objectiveId: '1.2' })).toEqual(['1.2/0', '1.2/1']);
});

test('a limit below the cards already introduced gives no new cards', async () => {
    const { store } = await openTestStore();
    await gradeCard(store, '1.1/0', GOOD);
    await updateSettings(store, { newPerDay: 0 });
    expect(getQueueIds(store)).toEqual([]);
});

test('a suspended card is left out', async () => {
    const { store } = await openTestStore();
    await setCardSuspended(store, '1.1/0', true);
    expect(getQueueIds(store)[0]).toBe('1.1/1');
});

test('a due card of a locked domain returns only with the entitlement', async () => {
    const { store, clock } = await openTestStore();
    await gradeCard(store, '2.1/0', AGAIN);
    clock.advanceBy(DAY_MS);
    expect(getQueueIds(store, { objectiveId: '2.1' })).toEqual([]);
    await setEntitlement(store, true);
    expect(getQueueIds(store)[0]).toBe('2.1/0');
});

test("today's counts equal those of the built queue", async () => {
    const cardIds = catalog.cards.map((card) => card.id);
    const steps = fc.array(fc.tuple(fc.constantFrom(...cardIds), fc.constantFrom(...GRADES), fc.nat(3 * DAY_MS)));
    await fc.assert(
        fc.asyncProperty(steps, fc.nat(12), async (reviews, newPerDay) => {
            const { store, clock } = await openTestStore();
            await updateSettings(store, { newPerDay });
            for (const [cardId, grade, gapMs] of reviews) {
                await gradeCard(store, cardId, grade);
                clock.advanceBy(gapMs);
            }
            const data = readStudyData(store, catalog);
            expect(countTodaysQueue(data)).toEqual(countQueue(data, buildQueue(data)));
        }),
    );
});

test('the next due time counts the cards that return together', async () => {
    const { store, clock } = await openTestStore();
    await gradeCard(store, '1.1/0', GOOD);
    await gradeCard(store, '1.1/1', GOOD);
    await gradeCard(store, '1.1/2', EASY);
    expect(findNextDue(readStudyData(store, catalog))).toEqual({ due: clock.now() + 10 * MINUTE_MS, cardCount: 2 });
});
