import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { throwStorageFailure } from '../../test/support/memoryStorage';
import { createTestCatalog } from '../../test/support/testCatalog';
import { gradeCard, openTestStore } from '../../test/support/testStore';
import { setCardSuspended } from '../journal/actions';
import { AGAIN, EASY, GOOD, GRADES } from '../scheduling/grade';
import { DAY_MS, MINUTE_MS } from '../util/time';
import { previewInterval } from './gradePreview';
import { computeSessionTotals } from './sessionTotals';
import { createStudySession } from './studySession';

async function startSession(scope = {}) {
    const context = await openTestStore();
    const session = createStudySession(context.store, createTestCatalog(), scope);
    const answerCard = (grade) => {
        session.revealAnswer();
        return session.gradeCard(grade);
    };
    return { ...context, session, answerCard };
}

test('a hidden card cannot be graded', async () => {
    const { session, store } = await startSession();
    await session.gradeCard(GOOD);
    expect(await store.readEntries()).toEqual([]);
});

test('a second grade during the save is ignored', async () => {
    const { answerCard, store } = await startSession();
    await Promise.all([answerCard(GOOD), answerCard(GOOD)]);
    expect(await store.readEntries()).toHaveLength(1);
});

test('a learning card that falls due comes next and does not replace the card on screen', async () => {
    const { session, answerCard, clock } = await startSession();
    await answerCard(AGAIN);
    clock.advanceBy(2 * MINUTE_MS);
    session.refreshData();
    expect(session.getState().cardId).toBe('1.1/1');
    await answerCard(GOOD);
    expect(session.getState().cardId).toBe('1.1/0');
});

test('a failed save keeps the revealed card on screen', async () => {
    const { session, answerCard, storage } = await startSession();
    storage.beforeWrite = throwStorageFailure;
    await answerCard(GOOD);
    expect(session.getState()).toMatchObject({ cardId: '1.1/0', isRevealed: true, failedWrite: 'grade', logs: [] });
});

test('undo steps back through every grade of the session', async () => {
    const { session, answerCard, store } = await startSession();
    await answerCard(GOOD);
    await answerCard(EASY);
    await session.undoLastGrade();
    await session.undoLastGrade();
    expect(session.getState()).toMatchObject({ cardId: '1.1/0', isRevealed: false, logs: [] });
    expect(store.getProgress().cardStates.size).toBe(0);
});

test('a card suspended on screen is skipped', async () => {
    const { session, store } = await startSession();
    await setCardSuspended(store, '1.1/0', true);
    session.refreshData();
    expect(session.getState().cardId).toBe('1.1/1');
});

test('chosen cards show once in their order, without locked or unknown ones', async () => {
    const { session, answerCard } = await startSession({ cardIds: ['1.2/3', '2.1/0', 'unknown', '1.1/0'] });
    while (session.getState().cardId !== null) {
        await answerCard(GOOD);
    }
    expect(session.getState().logs.map((log) => log.cardId)).toEqual(['1.2/3', '1.1/0']);
});

test('the totals count distinct cards and the share of answers that were not Again', async () => {
    const { session, answerCard, clock } = await startSession();
    for (const grade of [AGAIN, GOOD, GOOD, GOOD]) {
        clock.advanceBy(MINUTE_MS);
        await answerCard(grade);
    }
    expect(computeSessionTotals(session.getState().logs)).toEqual({
        cardCount: 3,
        accuracy: 0.75,
        durationMs: 4 * MINUTE_MS,
    });
});

test('the previewed interval is the one that is saved', async () => {
    await fc.assert(
        fc.asyncProperty(fc.array(fc.tuple(fc.constantFrom(...GRADES), fc.nat(20 * DAY_MS))), async (steps) => {
            const { store, clock } = await openTestStore();
            for (const [grade, gapMs] of steps) {
                clock.advanceBy(gapMs);
                const { amount, unit } = previewInterval(store, 'card', grade);
                const log = await gradeCard(store, 'card', grade);
                const { due } = store.getProgress().cardStates.get('card');
                expect(amount).toBe(unit === 'day' ? log.scheduledDays : (due - log.reviewedAt) / MINUTE_MS);
            }
        }),
    );
});
