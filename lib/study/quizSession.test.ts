import { describe, expect, it } from 'vitest';
import { throwStorageFailure } from '../../test/support/memoryStorage';
import { createTestCatalog, setEntitlement } from '../../test/support/testCatalog';
import { gradeCard, openTestStore } from '../../test/support/testStore';
import { setCardSuspended } from '../journal/actions';
import { AGAIN, GOOD } from '../scheduling/grade';
import { createSeededRandom } from '../util/random';
import { DAY_MS } from '../util/time';
import { createQuizSession } from './quizSession';

const CORRECT_INDEX = 2;
const WRONG_INDEX = 0;

const catalog = createTestCatalog();
const bank = {
    ...catalog,
    cards: catalog.cards.map((card) => ({ ...card, options: ['A', 'B', 'C', 'D'], correctIndex: CORRECT_INDEX })),
};

function startQuiz(store, { scope = {}, length = 3 } = {}) {
    const quiz = createQuizSession({ store, catalog, bank, scope, length, random: createSeededRandom(1) });
    store.subscribe(quiz.replaceInactiveCards);
    return quiz;
}

/** Answers every remaining question, and returns the ids of all the answered cards. */
async function finishQuiz(quiz) {
    while (quiz.getState().question) {
        await quiz.selectOption(CORRECT_INDEX);
        quiz.showNextQuestion();
    }
    return quiz.getState().answers.map(({ log }) => log.cardId);
}

describe('answering', () => {
    it.each([
        ['correct', CORRECT_INDEX, GOOD],
        ['wrong', WRONG_INDEX, AGAIN],
    ])('saves the grade and the time of a %s answer', async (_name, optionIndex, grade) => {
        const { store, clock } = await openTestStore();
        const quiz = startQuiz(store);
        clock.advanceBy(7000);
        await quiz.selectOption(optionIndex);
        expect(await store.readEntries()).toMatchObject([{ cardId: '1.1/0', mode: 'quiz', grade, durationMs: 7000 }]);
    });

    it('ignores a second answer to a locked question', async () => {
        const { store } = await openTestStore();
        const quiz = startQuiz(store);
        await quiz.selectOption(WRONG_INDEX);
        await quiz.selectOption(CORRECT_INDEX);
        expect(await store.readEntries()).toMatchObject([{ grade: AGAIN }]);
    });

    it('ignores a second answer while the first is being saved', async () => {
        const { store } = await openTestStore();
        const quiz = startQuiz(store);
        await Promise.all([quiz.selectOption(WRONG_INDEX), quiz.selectOption(CORRECT_INDEX)]);
        expect(await store.readEntries()).toMatchObject([{ grade: AGAIN }]);
    });

    it('leaves the question open for a retry when the save fails', async () => {
        const { store, storage } = await openTestStore();
        const quiz = startQuiz(store);
        storage.beforeWrite = throwStorageFailure;
        await quiz.selectOption(WRONG_INDEX);
        expect(quiz.getState()).toMatchObject({ hasSaveFailed: true, answers: [], question: { selectedIndex: null } });

        storage.beforeWrite = () => {};
        await quiz.selectOption(WRONG_INDEX);
        expect(quiz.getState()).toMatchObject({ hasSaveFailed: false, question: { selectedIndex: WRONG_INDEX } });
    });

    it('counts an answer whose save ends after the summary has opened', async () => {
        const quiz = startQuiz((await openTestStore()).store);
        const save = quiz.selectOption(CORRECT_INDEX);
        quiz.showSummary();
        await save;
        expect(quiz.getState()).toMatchObject({ question: null, answers: [{ log: { grade: GOOD } }] });
    });

    it('marks only a first review as new', async () => {
        const { store, clock } = await openTestStore();
        await gradeCard(store, '1.1/0', GOOD);
        clock.advanceBy(DAY_MS);
        const quiz = startQuiz(store);
        await finishQuiz(quiz);
        expect(quiz.getState().answers.map((answer) => answer.wasNew)).toEqual([false, true, true]);
    });
});

describe('questions', () => {
    it('asks each card once when the pool is smaller than the length', async () => {
        const quiz = startQuiz((await openTestStore()).store, { scope: { cardIds: ['1.1/0', '1.2/0'] } });
        expect(await finishQuiz(quiz)).toEqual(['1.1/0', '1.2/0']);
    });

    it('shuffles the options on every display', async () => {
        const quiz = startQuiz((await openTestStore()).store);
        const optionOrders = new Set();
        for (let displayCount = 0; displayCount < 300; displayCount++) {
            quiz.showSummary();
            quiz.showNextQuestion();
            optionOrders.add(quiz.getState().question.optionOrder.join());
        }
        expect(optionOrders.size).toBe(4 * 3 * 2);
    });
});

describe('cards that become inactive', () => {
    it.each([
        ['the card on screen', '1.1/0', ['1.1/1', '1.1/2', '1.1/3']],
        ['a later card', '1.1/1', ['1.1/0', '1.1/2', '1.1/3']],
    ])('replaces %s when it is suspended', async (_name, cardId, expectedIds) => {
        const { store } = await openTestStore();
        const quiz = startQuiz(store);
        await setCardSuspended(store, cardId, true);
        expect(await finishQuiz(quiz)).toEqual(expectedIds);
    });

    it('keeps the answer and moves on when an answered card is suspended', async () => {
        const { store } = await openTestStore();
        const quiz = startQuiz(store);
        await quiz.selectOption(WRONG_INDEX);
        await setCardSuspended(store, '1.1/0', true);
        expect(quiz.getState()).toMatchObject({
            answers: [{ log: { cardId: '1.1/0' } }],
            question: { card: { id: '1.1/1' } },
        });
    });

    it('skips no question when a card is suspended during its save', async () => {
        const { store } = await openTestStore();
        const quiz = startQuiz(store);
        await Promise.all([setCardSuspended(store, '1.1/0', true), quiz.selectOption(WRONG_INDEX)]);
        expect(await finishQuiz(quiz)).toEqual(['1.1/0', '1.1/1', '1.1/2']);
    });

    it('replaces paid cards with free ones when the unlock is lost', async () => {
        const { store } = await openTestStore();
        await setEntitlement(store, true);
        await gradeCard(store, '2.1/0', GOOD);
        const quiz = startQuiz(store);
        expect(quiz.getState().question.card.objectiveId).toBe('2.1');

        await setEntitlement(store, false);
        expect(await finishQuiz(quiz)).toEqual(['1.1/0', '1.1/1', '1.1/2']);
    });
});
