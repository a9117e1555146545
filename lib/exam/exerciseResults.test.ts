import { expect, test } from 'vitest';
import { matchItem } from '../../test/support/examFixtures';
import { openTestStore } from '../../test/support/testStore';
import { createEvent } from '../journal/actions';
import { HOUR_MS } from '../util/time';
import { getLatestExerciseCredits, recordExerciseResult } from './exerciseResults';
import { EXERCISE_RESULT_EVENT } from './resultPayloads';

test('the latest result of an exercise counts, also when the clock was set back', async () => {
    const { store, clock } = await openTestStore();
    await recordExerciseResult(store, matchItem, [0, 1, 1, 0]);
    clock.advanceBy(-HOUR_MS);
    await recordExerciseResult(store, matchItem, [0, 0, 0, 0]);
    expect(getLatestExerciseCredits(store.getProgress())).toEqual(new Map([[matchItem.id, 0.5]]));
});

test.each([{}, { exerciseId: 'x', credit: '1' }, { exerciseId: 'x', credit: 2 }, { exerciseId: 1, credit: 1 }])(
    'the payload %j is ignored',
    async (payload) => {
        const { store } = await openTestStore();
        await store.runWrite((writer) => writer.appendEntries([createEvent(store, EXERCISE_RESULT_EVENT, payload)]));
        expect(getLatestExerciseCredits(store.getProgress()).size).toBe(0);
    },
);
