import type { ExamItem, TableBlank, TableItem } from '../content/examTypes';
import { createRange } from '../util/collections';
import type { ItemResponse } from './responses';

export type Completion = 'unanswered' | 'incomplete' | 'answered';

export function listTableBlanks(item: TableItem): TableBlank[] {
    return item.rows.flatMap((row) => row.cells).filter((cell) => typeof cell !== 'string');
}

/** The response that earns full credit. Its length is the number of parts in the item. */
export function getAnswerKey(item: ExamItem): number[] {
    switch (item.type) {
        case 'choice':
            return [item.correctIndex];
        case 'select':
            return createRange(item.options.length).filter((index) => item.options[index].correct);
        case 'match':
            return item.entries.map((entry) => entry.categoryIndex);
        case 'order':
            return createRange(item.steps.length);
        case 'table':
            return listTableBlanks(item).map((blank) => blank.correctIndex);
    }
}

export function countCorrectParts(item: ExamItem, response: ItemResponse): number {
    return getAnswerKey(item).filter((expected, partIndex) =>
        item.type === 'select' ? response.includes(expected) : response[partIndex] === expected,
    ).length;
}

/** The credit, from 0 to 1. Each option chosen beyond the number asked for counts as one more wrong part. */
export function scoreResponse(item: ExamItem, response: ItemResponse): number {
    return countCorrectParts(item, response) / Math.max(getAnswerKey(item).length, response.length);
}

export function countEmptyParts(item: ExamItem, response: ItemResponse): number {
    return Math.max(0, getAnswerKey(item).length - response.filter((value) => value !== null).length);
}

export function getCompletion(item: ExamItem, response: ItemResponse): Completion {
    if (response.length === 0) {
        return 'unanswered';
    }
    return countEmptyParts(item, response) > 0 ? 'incomplete' : 'answered';
}
