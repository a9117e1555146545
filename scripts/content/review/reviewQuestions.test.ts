import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { QuestionSource } from '../sources';
import { createCard, createMatchItem, createOrderItem, createSelectItem, createTableItem } from '../testing/fixtures';
import { drawReviewQuestions, type ReviewQuestion } from './reviewQuestions';

const cards = Array.from({ length: 30 }, (_, index) => createCard({ id: `card-${index}` }));

function drawIds(questions: QuestionSource[], seed: number, sampleSize?: number) {
    return drawReviewQuestions(questions, seed, sampleSize).map(({ source }) => source.id);
}

function readOption(text: string, letter: string) {
    return new RegExp(`${letter}\\) (\\w+)`).exec(text)?.[1];
}

function readKeyedOptions({ key, optionLines }: ReviewQuestion) {
    return [...key].map((letter) => readOption(optionLines.join('\n'), letter));
}

function assertForAnySeed(source: QuestionSource, assertQuestion: (question: ReviewQuestion) => void) {
    fc.assert(fc.property(fc.integer(), (seed) => assertQuestion(drawReviewQuestions([source], seed)[0])));
}

describe('drawReviewQuestions', () => {
    it('numbers questions independently of their source order', () => {
        expect(drawIds(cards.toReversed(), 1)).toEqual(drawIds(cards, 1));
    });

    it('draws another sample for another seed', () => {
        expect(drawIds(cards, 2, 10)).not.toEqual(drawIds(cards, 1, 10));
    });

    it('draws without replacement', () => {
        expect(new Set(drawIds(cards, 1, 20)).size).toBe(20);
    });

    it('keys a card by the letter of its answer', () => {
        assertForAnySeed(createCard(), (question) => {
            expect(readKeyedOptions(question)).toEqual(['Fence']);
        });
    });

    it('keys a select item by every correct letter', () => {
        assertForAnySeed(createSelectItem(), (question) => {
            expect(readKeyedOptions(question).sort()).toEqual(['Gate', 'Lock']);
        });
    });

    it('keys an order item by its letters in order', () => {
        assertForAnySeed(createOrderItem(), (question) => {
            expect(readKeyedOptions(question)).toEqual(['Prepare', 'Detect', 'Contain', 'Recover']);
        });
    });

    it('keys a match item by one letter per part', () => {
        const item = createMatchItem();
        assertForAnySeed(item, (question) => {
            const partLines = question.optionLines.filter((line) => line.startsWith('Part'));
            const expectedCategories = partLines.map(
                (line) => item.entries.find(({ text }) => line.endsWith(text))?.category,
            );
            expect(readKeyedOptions(question)).toEqual(expectedCategories);
        });
    });

    it('keys a table by one letter per blank', () => {
        assertForAnySeed(createTableItem(), ({ key, optionLines }) => {
            const blankLines = optionLines.filter((line) => line.includes('(part'));
            expect(blankLines.map((line, index) => readOption(line, key[index]))).toEqual(['443', '22', '636']);
        });
    });
});
