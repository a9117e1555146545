import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { MatchItem, TableBlank, TableItem } from '../../../lib/content/examTypes';
import {
    createCard,
    createGlossaryEntry,
    createMatchItem,
    createOptions,
    createOrderItem,
    createTableItem,
} from '../testing/fixtures';
import { createGlossaryIndex } from '../text/glossaryIndex';
import { compileCard, compileItem } from './compileQuestions';

const glossary = ['AES', 'DES', 'RSA', 'TLS'].map((acronym) => createGlossaryEntry(acronym));
const glossaryIndex = createGlossaryIndex(glossary, []);

describe('compileCard', () => {
    it('keeps the key and each note with its option', () => {
        fc.assert(
            fc.property(fc.string(), (id) => {
                const { options, optionNotes, correctIndex } = compileCard(createCard({ id }), glossaryIndex);
                expect(options[correctIndex]).toBe('Fence');
                expect(optionNotes).toEqual(options.map((option) => (option === 'Fence' ? '' : `Note on ${option}.`)));
            }),
        );
    });

    it.each([0, 1, 2, 3])('puts about a quarter of the answers at index %i', (expectedIndex) => {
        const cards = Array.from({ length: 1000 }, (_, index) =>
            compileCard(createCard({ id: `card-${index}` }), glossaryIndex),
        );
        expect(cards.filter(({ correctIndex }) => correctIndex === expectedIndex).length / cards.length).toBeCloseTo(
            0.25,
            1,
        );
    });

    it('separates the acronyms that only the wrong options use', () => {
        const card = createCard({
            exhibit: 'TLS ERROR',
            explanation: 'It replaced DES.',
            ...createOptions('AES', 'DES', 'RSA', 'Salt'),
        });
        expect(compileCard(card, glossaryIndex)).toMatchObject({
            glossaryIndexes: [3, 0, 1],
            optionGlossaryIndexes: [2],
        });
    });

    it('uses the version of the card as its contentVersion', () => {
        expect(compileCard(createCard({ version: 4 }), glossaryIndex).contentVersion).toBe(4);
    });
});

describe('compileItem', () => {
    it('points each match entry at its category', () => {
        const { entries } = compileItem(createMatchItem(), glossaryIndex) as MatchItem;
        const indexByText = Object.fromEntries(entries.map(({ text, categoryIndex }) => [text, categoryIndex]));
        expect(indexByText).toEqual({ Bollard: 0, Wall: 0, Camera: 1, Sensor: 1 });
    });

    it('keeps steps in the correct order', () => {
        const item = createOrderItem();
        expect(compileItem(item, glossaryIndex)).toMatchObject({ steps: item.steps });
    });

    it('points each table blank at its answer', () => {
        fc.assert(
            fc.property(fc.string(), (id) => {
                const { rows } = compileItem({ ...createTableItem(), id }, glossaryIndex) as TableItem;
                const blanks = rows.map(({ cells }) => cells[1] as TableBlank);
                expect(blanks.map(({ options, correctIndex }) => options[correctIndex])).toEqual(['443', '22', '636']);
            }),
        );
    });
});
