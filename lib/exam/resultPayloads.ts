import type { ExamAnswer } from './answers';

export const EXAM_RESULT_EVENT = 'exam-result';
export const EXERCISE_RESULT_EVENT = 'exercise-result';

export type ExamResultPayload = {
    formId: string;
    formTitle: string;
    seed: number;
    finishedAt: number;
    elapsedMs: number;
    timedOut: boolean;
    answers: readonly ExamAnswer[];
};

export type ExerciseResultPayload = {
    exerciseId: string;
    credit: number;
};

/** The largest value that `Date` accepts. */
const MAX_TIME_MS = 8.64e15;

/** Payloads also arrive by sync and from backups. These guards are plain code so that Progress does not load zod. */
export function isExamResultPayload(payload: Record<string, unknown>): payload is ExamResultPayload {
    return (
        typeof payload.formId === 'string' &&
        typeof payload.formTitle === 'string' &&
        Number.isInteger(payload.seed) &&
        isNumberUpTo(payload.finishedAt, MAX_TIME_MS) &&
        isNumberUpTo(payload.elapsedMs, MAX_TIME_MS) &&
        typeof payload.timedOut === 'boolean' &&
        Array.isArray(payload.answers) &&
        payload.answers.length > 0 &&
        payload.answers.every(isExamAnswer)
    );
}

export function isExerciseResultPayload(payload: Record<string, unknown>): payload is ExerciseResultPayload {
    return typeof payload.exerciseId === 'string' && isNumberUpTo(payload.credit, 1);
}

function isExamAnswer(value: unknown): value is ExamAnswer {
    if (typeof value !== 'object' || value === null) {
        return false;
    }
    const { fingerprint, objectiveId, response, credit, isFlagged } = value as Record<string, unknown>;
    return (
        Number.isInteger(fingerprint) &&
        typeof objectiveId === 'string' &&
        Array.isArray(response) &&
        response.every((index) => index === null || Number.isInteger(index)) &&
        isNumberUpTo(credit, 1) &&
        typeof isFlagged === 'boolean'
    );
}

function isNumberUpTo(value: unknown, maximum: number): boolean {
    return typeof value === 'number' && value >= 0 && value <= maximum;
}
