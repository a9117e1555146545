import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { CardSource } from '../sources';
import {
    createCard,
    createChoiceItem,
    createForm,
    createOptions,
    createOrderItem,
    createSources,
    createSourcesWithItems,
    listMessages,
} from '../testing/fixtures';
import { checkDuplicates } from './duplicates';

const PROMPT = 'Which physical control marks the outer perimeter around a remote warehouse';
const SIMILAR_PROMPT = PROMPT.replace('warehouse', 'substation');
const OTHER_OPTIONS = createOptions('Key', 'Salt', 'Hash', 'Nonce');
const firstCard = createCard({ prompt: PROMPT });

function checkSecondCard(overrides: Partial<CardSource>) {
    const secondCard = createCard({ id: 'second', prompt: 'What unlocks a cipher?', ...OTHER_OPTIONS, ...overrides });
    return listMessages(checkDuplicates(createSources({ cards: [firstCard, secondCard] })));
}

describe('checkDuplicates', () => {
    it('rejects a repeated id', () => {
        expect(checkSecondCard({ id: firstCard.id })).toEqual([expect.stringContaining('id "perimeter" is repeated')]);
    });

    it('rejects a repeated note', () => {
        expect(checkSecondCard(createOptions('Key', 'Salt', 'Hash', 'Guard'))).toEqual([
            'note "Note on Guard." is repeated in content/cards/1.1.yaml [perimeter]',
        ]);
    });

    it('rejects any reordering of a prompt', () => {
        const words = PROMPT.toUpperCase().split(' ');
        fc.assert(
            fc.property(fc.shuffledSubarray(words, { minLength: words.length }), (shuffledWords) => {
                expect(checkSecondCard({ prompt: shuffledWords.join(', ') })).toEqual([
                    expect.stringContaining('100%'),
                ]);
            }),
        );
    });

    it('accepts a similar prompt with another answer', () => {
        expect(checkSecondCard({ prompt: SIMILAR_PROMPT })).toEqual([]);
    });

    it('rejects a similar prompt with the same answer', () => {
        expect(checkSecondCard({ prompt: SIMILAR_PROMPT, answer: firstCard.answer })).toHaveLength(1);
    });

    it('accepts the same prompt over a different exhibit', () => {
        expect(checkSecondCard({ prompt: PROMPT, exhibit: 'north gate forced open' })).toEqual([]);
    });

    it('accepts exercises that share only their instruction', () => {
        const otherItem = { ...createOrderItem(['Request', 'Test', 'Approve', 'Deploy']), id: 'a-change' };
        expect(checkDuplicates(createSourcesWithItems(createOrderItem(), otherItem))).toEqual([]);
    });

    it('reports an exam item that repeats a card in both files', () => {
        const item = createChoiceItem({ prompt: PROMPT, ...OTHER_OPTIONS });
        const problems = checkDuplicates(createSources({ cards: [firstCard], forms: [createForm([item])] }));
        expect(problems.map(({ file }) => file)).toEqual([item.file, firstCard.file]);
    });
});
