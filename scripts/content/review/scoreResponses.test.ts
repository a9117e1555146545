import { describe, expect, it } from 'vitest';

import type { QuestionSource } from '../sources';
import { createCard, createOrderItem, createSelectItem } from '../testing/fixtures';
import { formatScore, parseResponses, scoreResponses } from './scoreResponses';

function scoreAnswers(source: QuestionSource, key: string, answersText: string) {
    return scoreResponses(
        [{ number: 1, source, key, optionLines: [], answerText: 'Fence' }],
        parseResponses(answersText, 1),
    );
}

describe('parseResponses', () => {
    it.each(['12 BD', '12. b, d', '  12) B D\r\n', '# first pass\n\n12 BD # A also fits'])('reads %j', (text) => {
        expect([...parseResponses(text, 12)]).toEqual([[12, 'BD']]);
    });

    it.each([
        ['1 A\n2 unsure', 'line 2: expected a number and letters'],
        ['13 A', 'line 1: question 13 is outside 1 to 12'],
        ['1 A\n1 B', 'line 2: question 1 is answered twice'],
    ])('rejects %j', (text, expectedMessage) => {
        expect(() => parseResponses(text, 12)).toThrow(expectedMessage);
    });
});

describe('scoreResponses', () => {
    it('ignores the order of letters for a select item', () => {
        expect(scoreAnswers(createSelectItem(), 'AC', '1 CA').agreementCount).toBe(1);
    });

    it('respects the order of letters for an order item', () => {
        expect(scoreAnswers(createOrderItem(), 'ABCD', '1 BACD').agreementCount).toBe(0);
    });

    it('lists unanswered questions', () => {
        expect(scoreAnswers(createCard(), 'A', '').unansweredNumbers).toEqual([1]);
    });

    it('names the card and key of a disagreement', () => {
        expect(formatScore(scoreAnswers(createCard(), 'A', '1 B'))).toBe(
            '0 of 1 answers agree with the key.\n1. content/cards/1.1.yaml [perimeter]: answered B, key A (Fence)',
        );
    });
});
