import { beforeEach, describe, expect, test } from 'vitest';
import { startAnsweredSitting, TEST_SEED, testForm } from '../../test/support/examFixtures';
import { throwStorageFailure } from '../../test/support/memoryStorage';
import { TEST_START_TIME } from '../../test/support/testClock';
import { openTestStore } from '../../test/support/testStore';
import { DAY_MS, MINUTE_MS } from '../util/time';
import { listExamResults } from './examResults';
import {
    discardSitting,
    getOpenSitting,
    reconcileStoredSitting,
    saveSitting,
    SITTING_RECORD,
    startSitting,
    submitSitting,
} from './sitting';

const otherForm = { ...testForm, id: 'other-form' };

let store, storage, clock, sitting;

beforeEach(async () => {
    ({ store, storage, clock } = await openTestStore());
    sitting = await startAnsweredSitting(store, testForm);
});

async function reopenStore() {
    storage.beforeWrite = () => {};
    ({ store } = await openTestStore({ storage, clock }));
}

function listResults() {
    return listExamResults(store.getProgress());
}

test('a sitting survives a restart', async () => {
    await reopenStore();
    expect(getOpenSitting(store)).toEqual(sitting);
});

test('starting the same form again keeps the open sitting', async () => {
    expect(await startSitting(store, testForm, TEST_SEED + 1)).toEqual(sitting);
});

test('starting another form is rejected while a sitting is open', async () => {
    await expect(startSitting(store, otherForm, TEST_SEED)).rejects.toThrow('form "test-form" is open');
    expect(getOpenSitting(store)).toEqual(sitting);
});

test('submitting replaces the sitting with a result', async () => {
    clock.advanceBy(4 * MINUTE_MS);
    await submitSitting(store, sitting);
    expect(store.getRecord(SITTING_RECORD)).toBeNull();
    expect(listResults()).toMatchObject([{ elapsedMs: 4 * MINUTE_MS, timedOut: false, answers: sitting.answers }]);
});

test('a result changes no card state and no daily activity', async () => {
    await submitSitting(store, sitting);
    expect(store.getProgress().cardStates.size).toBe(0);
    expect(store.getProgress().activityByDay.size).toBe(0);
});

test('two concurrent submits give one result', async () => {
    await Promise.all([submitSitting(store, sitting), submitSitting(store, sitting)]);
    expect(listResults()).toHaveLength(1);
});

test('a submit that saves nothing leaves the sitting open', async () => {
    storage.beforeWrite = throwStorageFailure;
    await expect(submitSitting(store, sitting)).rejects.toThrow();
    await reopenStore();
    expect(getOpenSitting(store)).toEqual(sitting);
});

test('discarding keeps no result', async () => {
    await discardSitting(store, sitting.id);
    expect(getOpenSitting(store)).toBeNull();
    expect(listResults()).toEqual([]);
});

test('a late save of an ended sitting does not overwrite the next one', async () => {
    await discardSitting(store, sitting.id);
    const nextSitting = await startSitting(store, otherForm, TEST_SEED);
    await saveSitting(store, sitting);
    expect(getOpenSitting(store)).toEqual(nextSitting);
});

describe('after a kill between the two writes of a submit', () => {
    beforeEach(async () => {
        storage.beforeWrite = (key) => key === SITTING_RECORD.key && throwStorageFailure();
        await expect(submitSitting(store, sitting)).rejects.toThrow();
        await reopenStore();
    });

    test('the sitting is not open', () => {
        expect(getOpenSitting(store)).toBeNull();
    });

    test('reconciling clears the record and adds no second result', async () => {
        await reconcileStoredSitting(store);
        expect(store.getRecord(SITTING_RECORD)).toBeNull();
        expect(listResults()).toHaveLength(1);
    });

    test('a retake starts as a new sitting', async () => {
        expect((await startSitting(store, testForm, TEST_SEED)).id).not.toBe(sitting.id);
    });
});

describe('reconcileStoredSitting', () => {
    test('leaves a running sitting unchanged', async () => {
        clock.advanceBy(9 * MINUTE_MS);
        await reconcileStoredSitting(store);
        expect(getOpenSitting(store)).toEqual(sitting);
    });

    test('submits a sitting that expired while the app was closed, dated at its deadline', async () => {
        clock.advanceBy(DAY_MS);
        await reopenStore();
        await reconcileStoredSitting(store);
        expect(listResults()).toMatchObject([
            { timedOut: true, elapsedMs: 10 * MINUTE_MS, finishedAt: TEST_START_TIME + 10 * MINUTE_MS },
        ]);
    });

    test('grants no extra time when the clock is set back', async () => {
        clock.advanceBy(-DAY_MS);
        await reconcileStoredSitting(store);
        clock.advanceBy(10 * MINUTE_MS);
        await reconcileStoredSitting(store);
        expect(listResults()).toMatchObject([{ timedOut: true }]);
    });
});
