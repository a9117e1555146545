import type { ExamForm, ExamItem } from '../content/examTypes';
import { getFingerprint } from './fingerprint';
import { EMPTY_RESPONSE, type ItemResponse } from './responses';
import { countEmptyParts, scoreResponse } from './scoring';

/** It carries its own objective and credit, so scoring needs no exam file and outlives a content update. */
export interface ExamAnswer {
    fingerprint: number;
    objectiveId: string;
    response: ItemResponse;
    /** From 0 to 1. */
    credit: number;
    isFlagged: boolean;
}

export type Outcome = 'correct' | 'partial' | 'incorrect' | 'unanswered';

export const ANSWER_FILTERS = ['missed', 'flagged', 'all'] as const;
export type AnswerFilter = (typeof ANSWER_FILTERS)[number];

const FILTER_PREDICATES: Record<AnswerFilter, (answer: ExamAnswer) => boolean> = {
    missed: (answer) => answer.credit < 1,
    flagged: (answer) => answer.isFlagged,
    all: () => true,
};

export function createAnswer(item: ExamItem, response = EMPTY_RESPONSE, isFlagged = false): ExamAnswer {
    return {
        fingerprint: getFingerprint(item),
        objectiveId: item.objectiveId,
        response,
        credit: scoreResponse(item, response),
        isFlagged,
    };
}

/** One answer per item of `form`. An item that has changed since `savedAnswers` were given is unanswered again. */
export function alignAnswers(form: ExamForm, savedAnswers: readonly ExamAnswer[]): ExamAnswer[] {
    return form.items.map(
        (item) => savedAnswers.find((answer) => answer.fingerprint === getFingerprint(item)) ?? createAnswer(item),
    );
}

export function getOutcome({ response, credit }: ExamAnswer): Outcome {
    if (credit > 0) {
        return credit === 1 ? 'correct' : 'partial';
    }
    return response.length > 0 ? 'incorrect' : 'unanswered';
}

export function filterAnswerIndexes(answers: readonly ExamAnswer[], filter: AnswerFilter): number[] {
    return answers.flatMap((answer, index) => (FILTER_PREDICATES[filter](answer) ? [index] : []));
}

/** The answers with at least one part filled in. */
export function countAttempted(answers: readonly ExamAnswer[]): number {
    return answers.filter((answer) => answer.response.length > 0).length;
}

/** The items that are unanswered or incomplete. `answers` must be aligned with `form`. */
export function listUnfinishedIndexes(form: ExamForm, answers: readonly ExamAnswer[]): number[] {
    return form.items.flatMap((item, index) => (countEmptyParts(item, answers[index].response) > 0 ? [index] : []));
}

/** `name` comes from the address. It falls back to `all` when it is unknown or matches no answer. */
export function resolveAnswerFilter(answers: readonly ExamAnswer[], name: string | undefined): AnswerFilter {
    return ANSWER_FILTERS.find((filter) => filter === name && answers.some(FILTER_PREDICATES[filter])) ?? 'all';
}
