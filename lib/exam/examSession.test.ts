import { beforeEach, describe, expect, test } from 'vitest';
import { choiceItem, selectItem, TEST_SEED, testForm } from '../../test/support/examFixtures';
import { throwStorageFailure } from '../../test/support/memoryStorage';
import { openTestStore } from '../../test/support/testStore';
import { HOUR_MS, MINUTE_MS } from '../util/time';
import { listExamResults } from './examResults';
import { createExamSession } from './examSession';
import { getRemainingMs } from './examTimer';
import { getOpenSitting, startSitting } from './sitting';

let store, storage, clock, session;

beforeEach(async () => {
    ({ store, storage, clock } = await openTestStore());
    session = createExamSession(store, testForm, await startSitting(store, testForm, TEST_SEED));
});

async function restartApp(form = testForm) {
    ({ store } = await openTestStore({ storage, clock }));
    session = createExamSession(store, form, getOpenSitting(store));
}

function repairStorage() {
    storage.beforeWrite = () => {};
}

function getResult() {
    return listExamResults(store.getProgress())[0];
}

test('answers, flags and the position survive a restart', async () => {
    await session.showItem(1);
    await session.toggleFlag();
    await session.setResponse([0, 1]);
    await restartApp();
    expect(session.getState().itemIndex).toBe(1);
    expect(session.getState().answers[1]).toMatchObject({ response: [0, 1], credit: 0.5, isFlagged: true });
});

test('a submit includes an answer whose save is still queued', async () => {
    await Promise.all([session.setResponse([2]), session.submitAnswers()]);
    expect(getResult().answers[0].credit).toBe(1);
});

test('the deadline submits the answers so far', async () => {
    await session.setResponse([2]);
    clock.advanceBy(10 * MINUTE_MS);
    await session.checkDeadline();
    expect(getResult().timedOut).toBe(true);
    expect(getResult().answers.map((answer) => answer.credit)).toEqual([1, 0, 0, 0, 0]);
});

test('an answer after the deadline is ignored, also before the next tick', async () => {
    clock.advanceBy(10 * MINUTE_MS);
    await session.setResponse([2]);
    expect(session.getState().answers[0].response).toEqual([]);
});

test('a clock set back adds no time, also after a restart', async () => {
    clock.advanceBy(3 * MINUTE_MS);
    await session.checkDeadline();
    clock.advanceBy(-HOUR_MS);
    await session.checkDeadline();
    clock.advanceBy(MINUTE_MS);
    await restartApp();
    expect(getRemainingMs(session.timer.getState())).toBe(6 * MINUTE_MS);
});

describe('when an answer cannot be saved', () => {
    beforeEach(async () => {
        storage.beforeWrite = throwStorageFailure;
        await session.setResponse([2]);
    });

    test('the failure is reported and the answer stays on screen', () => {
        expect(session.getState().failedWrite).toBe('save');
        expect(session.getState().answers[0].response).toEqual([2]);
    });

    test('the next successful write saves it and clears the failure', async () => {
        repairStorage();
        await session.showItem(1);
        expect(session.getState().failedWrite).toBeNull();
        expect(getOpenSitting(store).answers[0].response).toEqual([2]);
    });

    test('a failed submit can be repeated, and includes it', async () => {
        await session.submitAnswers();
        expect(session.getState().failedWrite).toBe('submit');
        repairStorage();
        await session.submitAnswers();
        expect(getResult().answers[0].response).toEqual([2]);
    });

    test('a failed submit at the deadline is repeated by the next tick', async () => {
        clock.advanceBy(HOUR_MS);
        await session.checkDeadline();
        repairStorage();
        await session.checkDeadline();
        expect(getResult().answers[0].response).toEqual([2]);
    });
});

describe('after a content update during the sitting', () => {
    const updatedForm = { ...testForm, items: [selectItem, { ...choiceItem, prompt: 'Rewritten' }] };

    beforeEach(async () => {
        await session.setResponse([2]);
        await session.showItem(1);
        await session.setResponse([0, 3]);
        await session.showItem(4);
    });

    test('a moved item keeps its answer and a rewritten one is unanswered', async () => {
        await restartApp(updatedForm);
        expect(session.getState().answers.map((answer) => answer.response)).toEqual([[0, 3], []]);
    });

    test('the position stays within the form', async () => {
        await restartApp(updatedForm);
        expect(session.getState().itemIndex).toBe(1);
    });

    test('an expired sitting is scored as it was answered', async () => {
        clock.advanceBy(HOUR_MS);
        await restartApp(updatedForm);
        await session.checkDeadline();
        expect(getResult().answers.map((answer) => answer.credit)).toEqual([1, 1, 0, 0, 0]);
    });
});
