import { expect, test } from 'vitest';
import { gradeCard, openTestStore } from '../../test/support/testStore';
import { AGAIN, EASY, GOOD } from '../scheduling/grade';
import { getRetrievabilityAt } from '../scheduling/scheduler';
import { updateSettings } from '../settings/settings';
import { HOUR_MS } from '../util/time';
import { recordReview, setCardSuspended } from './actions';
import { isCardSuspended } from './progress';
import { replayJournal } from './replay';

test('grades replay in the order they were given when the clock goes back', async () => {
    const { store, clock } = await openTestStore();
    await gradeCard(store, 'card', AGAIN);
    clock.advanceBy(-HOUR_MS);
    const log = await gradeCard(store, 'card', GOOD);

    const cardState = replayJournal(await store.readEntries()).cardStates.get('card');
    expect(cardState).toMatchObject({ reps: 2, lastGrade: GOOD });
    expect(log.elapsedDays).toBe(0);
    expect(getRetrievabilityAt(cardState, clock.now())).toBe(1);
});

test('an unsuspend wins over an earlier suspend when the clock goes back', async () => {
    const { store, clock } = await openTestStore();
    await setCardSuspended(store, 'card', true);
    clock.advanceBy(-HOUR_MS);
    await setCardSuspended(store, 'card', false);
    expect(isCardSuspended(store.getProgress(), 'card')).toBe(false);
});

test.each([
    [-5, 0],
    [HOUR_MS, 60_000],
])('a duration of %i ms is logged as %i', async (durationMs, expected) => {
    const { store } = await openTestStore();
    const log = await recordReview(store, { cardId: 'card', grade: GOOD, mode: 'flash', durationMs });
    expect(log.durationMs).toBe(expected);
});

test('a change of retention affects later reviews only', async () => {
    const { store } = await openTestStore();
    const earlier = await gradeCard(store, 'earlier', EASY);
    await updateSettings(store, { desiredRetention: 0.8 });
    await gradeCard(store, 'later', EASY);

    const { cardStates } = replayJournal(await store.readEntries());
    expect(cardStates.get('earlier').scheduledDays).toBe(earlier.scheduledDays);
    expect(cardStates.get('later').scheduledDays).toBeGreaterThanOrEqual(18);
});
