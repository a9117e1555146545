import { expect, it } from 'vitest';
import { createTestCatalog } from '../../test/support/testCatalog';
import { gradeCard, openTestStore } from '../../test/support/testStore';
import { GOOD } from '../scheduling/grade';
import { readStudyData } from '../study/studyData';
import { DAY_MS } from '../util/time';
import { countDueCardsById } from './dueCounts';

it('counts the due cards of each unlocked objective and domain', async () => {
    const { store, clock } = await openTestStore();
    for (const cardId of ['1.1/0', '1.1/1', '1.2/0', '2.1/0']) {
        await gradeCard(store, cardId, GOOD);
    }
    clock.advanceBy(DAY_MS);
    const counts = countDueCardsById(readStudyData(store, createTestCatalog()));
    expect(Object.fromEntries(counts)).toEqual({ '1.0': 3, '1.1': 2, '1.2': 1 });
});
