import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { scoreGuessers } from './guessers';
import { createCard, createOptions, createOrderItem } from './testing/fixtures';

function getPercent(guesserName: string, [answer, ...wrongOptions]: string[]) {
    const card = createCard({
        prompt: 'Which control marks the perimeter?',
        ...createOptions(answer, ...wrongOptions),
    });
    return scoreGuessers([card]).find(({ name }) => name === guesserName)?.percent;
}

describe('scoreGuessers', () => {
    it.each([
        ['longest', ['Bollards', 'Gate', 'Lock', 'Guard']],
        ['shortest', ['Gate', 'Bollards', 'Fence', 'Guard']],
        ['prompt words', ['Perimeter fence', 'Gate', 'Lock', 'Guard']],
        ['option words', ['Steel gate', 'Steel door', 'Wooden gate', 'Lock']],
    ])('gives the "%s" guesser a card that has its clue', (guesserName, options) => {
        expect(getPercent(guesserName, options)).toBe(100);
    });

    it('splits a tie evenly', () => {
        expect(getPercent('longest', ['Fence', 'Guard', 'Gate', 'Lock'])).toBe(50);
    });

    it('ignores stop words', () => {
        expect(getPercent('prompt words', ['The fence', 'Gate', 'Lock', 'Guard'])).toBe(25);
    });

    it('returns no scores without single-answer questions', () => {
        expect(scoreGuessers([createOrderItem()])).toEqual([]);
    });

    it('scores exactly chance when each option is the answer once', () => {
        const phrase = fc
            .array(fc.constantFrom('key', 'hash', 'salt', 'cipher'), { minLength: 1, maxLength: 3 })
            .map((words) => words.join(' '));
        fc.assert(
            fc.property(phrase, fc.uniqueArray(phrase, { minLength: 4, maxLength: 4 }), (prompt, options) => {
                const cards = options.map((answer, index) =>
                    createCard({ prompt, ...createOptions(answer, ...options.toSpliced(index, 1)) }),
                );
                expect(scoreGuessers(cards).map(({ percent }) => percent)).toEqual([25, 25, 25, 25]);
            }),
        );
    });
});
