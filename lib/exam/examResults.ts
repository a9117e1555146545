import type { Progress, ProgressEvent } from '../journal/progress';
import { memoizeByIdentity } from '../util/memoize';
import { EXAM_RESULT_EVENT, isExamResultPayload, type ExamResultPayload } from './resultPayloads';

export interface ExamResult extends ExamResultPayload {
    /** The id of its event, and of the sitting that it came from. */
    id: string;
    /** 1 for the first result of a form. It is derived, so devices agree on it after a sync. */
    attemptNumber: number;
}

const parseResults = memoizeByIdentity((events: readonly ProgressEvent[]): ExamResult[] => {
    const attemptCounts = new Map<string, number>();
    const results: ExamResult[] = [];
    for (const { id, type, payload } of events) {
        if (type === EXAM_RESULT_EVENT && isExamResultPayload(payload)) {
            const attemptNumber = (attemptCounts.get(payload.formId) ?? 0) + 1;
            attemptCounts.set(payload.formId, attemptNumber);
            results.push({ ...payload, id, attemptNumber });
        }
    }
    return results.reverse();
});

/** Newest first. An event with a malformed payload is left out. */
export function listExamResults(progress: Progress): readonly ExamResult[] {
    return parseResults(progress.otherEvents);
}

export function findExamResult(progress: Progress, resultId: string): ExamResult | undefined {
    return listExamResults(progress).find((result) => result.id === resultId);
}

export function hasTakenForm(progress: Progress, formId: string): boolean {
    return listExamResults(progress).some((result) => result.formId === formId);
}
