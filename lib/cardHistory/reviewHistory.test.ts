import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { journalArbitrary } from '../../test/support/journalArbitrary';
import { gradeCard, openTestStore } from '../../test/support/testStore';
import { undoReview } from '../journal/actions';
import { replayJournal } from '../journal/replay';
import { AGAIN, GOOD } from '../scheduling/grade';
import { buildReviewHistory } from './reviewHistory';

test('a history ends in the state that a full replay gives', () => {
    fc.assert(
        fc.property(journalArbitrary, (entries) => {
            const progress = replayJournal(entries);
            const history = buildReviewHistory(entries, 'alpha', progress.undoneLogIds);
            expect(history.at(-1)?.cardState).toEqual(progress.cardStates.get('alpha'));
        }),
    );
});

test('an undone review is left out', async () => {
    const { store } = await openTestStore();
    const retainedLog = await gradeCard(store, 'alpha', GOOD);
    await undoReview(store, (await gradeCard(store, 'alpha', AGAIN)).id);
    const history = buildReviewHistory(await store.readEntries(), 'alpha', store.getProgress().undoneLogIds);
    expect(history.map((review) => review.log)).toEqual([retainedLog]);
});
