import { describe, expect, it } from 'vitest';

import { formatProblem } from '../problems';
import type { CardSource } from '../sources';
import { createCard, createOptions, createSources, createSourcesWithItems } from '../testing/fixtures';
import { checkGuessability } from './guessability';

const neutralCard = createCard();
const longestAnswerCard = createCard(createOptions('Fences', 'Guard', 'Badge', 'Alarm'));
const shortAnswerCard = createCard(createOptions('Fence', 'Guards', 'Badge', 'Alarm'));

function repeatCard(card: CardSource, count: number) {
    return Array.from({ length: count }, () => card);
}

function checkCards(...groups: CardSource[][]) {
    return checkGuessability(createSources({ cards: groups.flat() })).map(formatProblem);
}

describe('checkGuessability', () => {
    it('accepts a guesser at 33% in a domain', () => {
        expect(checkCards(repeatCard(longestAnswerCard, 8), repeatCard(neutralCard, 67))).toEqual([]);
    });

    it('rejects a guesser over 33% in one domain, whatever the others score', () => {
        const otherDomain = repeatCard(createCard({ objective: '2.1' }), 100);
        expect(checkCards(repeatCard(longestAnswerCard, 9), repeatCard(neutralCard, 66), otherDomain)).toEqual([
            'content/cards [domain 1.0]: the "longest" guesser scores 34%; expected 0 to 33%',
        ]);
    });

    it('accepts a low score under 1,000 cards', () => {
        expect(checkCards(repeatCard(shortAnswerCard, 400), repeatCard(neutralCard, 599))).toEqual([]);
    });

    it('rejects a low score at 1,000 cards', () => {
        expect(checkCards(repeatCard(shortAnswerCard, 400), repeatCard(neutralCard, 600))).toEqual([
            'content/cards: the "longest" guesser scores 15%; expected 20 to 30%',
        ]);
    });

    it('rejects a guessable form', () => {
        expect(checkGuessability(createSourcesWithItems(longestAnswerCard))).toMatchObject([
            { file: 'content/exams/form-a.yaml' },
        ]);
    });

    it('rejects a low score at 250 exam items', () => {
        const sources = createSourcesWithItems(...repeatCard(shortAnswerCard, 100), ...repeatCard(neutralCard, 150));
        expect(checkGuessability(sources)).toMatchObject([{ file: 'content/exams' }]);
    });
});
