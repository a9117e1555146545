import { expect, test } from 'vitest';
import { createTestCatalog } from '../../test/support/testCatalog';
import { gradeCard, openTestStore } from '../../test/support/testStore';
import { setCardSuspended } from '../journal/actions';
import { AGAIN, EASY } from '../scheduling/grade';
import { readStudyData } from '../study/studyData';
import { DAY_MS } from '../util/time';
import { findWeakObjectives, selectWeakCardIds } from './weakObjectives';

const catalog = createTestCatalog(3);
const answers = [
    { objectiveId: '1.1', credit: 1 },
    { objectiveId: '1.2', credit: 0 },
    { objectiveId: '2.1', credit: 1 },
    { objectiveId: '2.1', credit: 0 },
    { objectiveId: '2.1', credit: 0 },
];

function listWeakIds(isPro) {
    return findWeakObjectives({ catalog, isPro }, answers).map((score) => score.objective.id);
}

test('weak objectives are ranked by points lost', () => {
    expect(listWeakIds(true)).toEqual(['2.1', '1.2']);
});

test('a locked objective is not offered for study', () => {
    expect(listWeakIds(false)).toEqual(['1.2']);
});

test('cards with the lowest recall come first', async () => {
    const { store, clock } = await openTestStore();
    await gradeCard(store, '1.1/0', EASY);
    await gradeCard(store, '1.1/1', AGAIN);
    clock.advanceBy(DAY_MS);
    const cardIds = selectWeakCardIds(readStudyData(store, catalog), [catalog.objectives[0]]);
    expect(cardIds).toEqual(['1.1/2', '1.1/1', '1.1/0']);
});

test('suspended cards are left out', async () => {
    const { store } = await openTestStore();
    await setCardSuspended(store, '1.1/0', true);
    expect(selectWeakCardIds(readStudyData(store, catalog), [catalog.objectives[0]])).toEqual(['1.1/1', '1.1/2']);
});

test('objectives share the session equally', async () => {
    const largeCatalog = createTestCatalog(40);
    const { store } = await openTestStore();
    const cardIds = selectWeakCardIds(readStudyData(store, largeCatalog), largeCatalog.objectives.slice(0, 2));
    expect(cardIds.filter((id) => id.startsWith('1.1/'))).toHaveLength(12);
    expect(cardIds.filter((id) => id.startsWith('1.2/'))).toHaveLength(12);
});
