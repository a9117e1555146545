import { describe, expect, it } from 'vitest';
import { createTestCatalog } from '../../test/support/testCatalog';
import { AGAIN, GOOD } from '../scheduling/grade';
import { computeQuizResult } from './quizResult';

const catalog = createTestCatalog();

function createAnswer(cardId, grade, wasNew = false) {
    const card = catalog.cards.find(({ id }) => id === cardId);
    return { question: { card }, log: { cardId, grade, durationMs: 1000 }, wasNew };
}

const answers = [
    createAnswer('1.1/0', GOOD, true),
    createAnswer('1.2/0', AGAIN, true),
    createAnswer('2.1/0', AGAIN),
    createAnswer('2.1/1', AGAIN),
];

describe('computeQuizResult', () => {
    it('totals the correct answers, the new cards and the time', () => {
        const expected = { correctCount: 1, newCardCount: 2, durationMs: 4000 };
        expect(computeQuizResult(answers, catalog, true)).toMatchObject(expected);
    });

    it('lists the missed objectives, most misses first', () => {
        expect(computeQuizResult(answers, catalog, true).missedObjectives).toMatchObject([
            { objective: { id: '2.1' }, missedCount: 2 },
            { objective: { id: '1.2' }, missedCount: 1 },
        ]);
    });

    it('leaves out missed questions that are now locked', () => {
        expect(computeQuizResult(answers, catalog, false).missedQuestions).toMatchObject([{ card: { id: '1.2/0' } }]);
    });
});
