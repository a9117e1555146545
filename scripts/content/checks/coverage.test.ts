import { describe, expect, it } from 'vitest';

import { formatProblem } from '../problems';
import type { Sources } from '../sources';
import { createCard, createOrderItem, createSources } from '../testing/fixtures';
import { checkCoverage } from './coverage';

const cards = [
    createCard({ topic: 'Fencing' }),
    createCard({ topic: 'Lighting' }),
    createCard({ objective: '2.1', topic: 'Insider' }),
];
const exercises = ['1.1', '2.1'].map((objective) => ({ ...createOrderItem(), objective, title: 'Response' }));

function runCheck(overrides: Partial<Sources>) {
    return checkCoverage(createSources({ cards, exercises, ...overrides })).map(formatProblem);
}

describe('checkCoverage', () => {
    it('reports a topic without a card', () => {
        expect(runCheck({ cards: cards.slice(1) })).toEqual([
            'content/cards/1.1.yaml: topic "Fencing" has no valid card',
        ]);
    });

    it('does not let an acronym card cover a topic', () => {
        expect(runCheck({ cards: cards.with(0, createCard({ kind: 'acronym', topic: 'Fencing' })) })).toHaveLength(1);
    });

    it('accepts an acronym card without a topic', () => {
        expect(runCheck({ cards: [...cards, createCard({ kind: 'acronym', topic: undefined })] })).toEqual([]);
    });

    it('rejects a topic of another objective', () => {
        expect(runCheck({ cards: [...cards, createCard({ topic: 'Insider' })] })).toEqual([
            expect.stringContaining('topic "Insider" is not in objective 1.1'),
        ]);
    });

    it('rejects an unknown objective', () => {
        expect(runCheck({ cards: [...cards, createCard({ objective: '1.9' })] })).toEqual([
            expect.stringContaining('objective 1.9 does not exist'),
        ]);
    });

    it('reports a domain without an exercise', () => {
        expect(runCheck({ exercises: exercises.slice(1) })).toEqual([
            'content/exercises/1.yaml: domain 1.0 has no valid exercise',
        ]);
    });
});
