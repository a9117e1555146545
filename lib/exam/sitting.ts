import type { ExamForm } from '../content/examTypes';
import { createEvent } from '../journal/actions';
import type { JournalEvent } from '../journal/entries';
import type { StoreWriter, UserStore } from '../journal/userStore';
import { defineRecord } from '../storage/records';
import { MINUTE_MS } from '../util/time';
import { createAnswer, type ExamAnswer } from './answers';
import { findExamResult } from './examResults';
import { advanceTimer, getRemainingMs, hasExpired, startTimer, type ExamTimer } from './examTimer';
import { EXAM_RESULT_EVENT, type ExamResultPayload } from './resultPayloads';

/** An exam in progress. A device has at most one, and only its result syncs. */
export interface Sitting {
    /** It becomes the id of the result event, which makes submitting idempotent. */
    id: string;
    formId: string;
    formTitle: string;
    /** Shuffles the options and steps. */
    seed: number;
    timer: ExamTimer;
    /** The item on screen. */
    itemIndex: number;
    answers: readonly ExamAnswer[];
}

export const SITTING_RECORD = defineRecord<Sitting | null>('exam-sitting', null);

/** Null also when the record outlived its result, after a kill between the two writes of `submitSitting`. */
export function getOpenSitting(store: UserStore): Sitting | null {
    const sitting = store.getRecord(SITTING_RECORD);
    return sitting && !isSubmitted(store, sitting.id) ? sitting : null;
}

export function isSubmitted(store: UserStore, sittingId: string): boolean {
    return findExamResult(store.getProgress(), sittingId) !== undefined;
}

/** Keeps an open sitting of the same form, and rejects while one of another form is open. */
export function startSitting(store: UserStore, form: ExamForm, seed: number): Promise<Sitting> {
    return store.runWrite(async (writer) => {
        const openSitting = getOpenSitting(store);
        if (openSitting && openSitting.formId !== form.id) {
            throw new Error(`Cannot start form "${form.id}" while a sitting of form "${openSitting.formId}" is open`);
        }
        const sitting = openSitting ?? {
            id: store.createId(),
            formId: form.id,
            formTitle: form.title,
            seed,
            timer: startTimer(form.durationMinutes * MINUTE_MS, store.clock.now()),
            itemIndex: 0,
            answers: form.items.map((item) => createAnswer(item)),
        };
        await writer.saveRecord(SITTING_RECORD, sitting);
        return sitting;
    });
}

export function saveSitting(store: UserStore, sitting: Sitting): Promise<void> {
    return writeIfStored(store, sitting.id, (writer) => writer.saveRecord(SITTING_RECORD, sitting));
}

/** Ends the sitting, and adds no result. */
export function discardSitting(store: UserStore, sittingId: string): Promise<void> {
    return writeIfStored(store, sittingId, (writer) => writer.saveRecord(SITTING_RECORD, null));
}

/** Saves the result, then clears the record. Repeating it after a failure of either write adds no second result. */
export async function submitSitting(store: UserStore, sitting: Sitting): Promise<void> {
    await writeIfStored(store, sitting.id, async (writer) => {
        if (!isSubmitted(store, sitting.id)) {
            await writer.appendEntries([createResultEvent(store, sitting)]);
        }
    });
    // A separate write, so that the result shows without waiting for it.
    await discardSitting(store, sitting.id);
}

/** Maintains a sitting that is not on screen: submits it when expired or half submitted, and saves a moved deadline. */
export async function reconcileStoredSitting(store: UserStore): Promise<void> {
    const sitting = store.getRecord(SITTING_RECORD);
    if (!sitting) {
        return;
    }
    const timer = advanceTimer(sitting.timer, store.clock.now());
    if (hasExpired(timer) || isSubmitted(store, sitting.id)) {
        await submitSitting(store, sitting);
    } else if (timer.deadline !== sitting.timer.deadline) {
        await saveSitting(store, { ...sitting, timer });
    }
}

/** Skips `write` once the sitting has ended, so that a late write cannot restore it or overwrite its successor. */
function writeIfStored(
    store: UserStore,
    sittingId: string,
    write: (writer: StoreWriter) => Promise<void>,
): Promise<void> {
    return store.runWrite(async (writer) => {
        if (store.getRecord(SITTING_RECORD)?.id === sittingId) {
            await write(writer);
        }
    });
}

function createResultEvent(store: UserStore, sitting: Sitting): JournalEvent {
    const { id, formId, formTitle, seed, answers } = sitting;
    const timer = advanceTimer(sitting.timer, store.clock.now());
    const payload: ExamResultPayload = {
        formId,
        formTitle,
        seed,
        finishedAt: Math.min(timer.checkedAt, timer.deadline),
        elapsedMs: timer.durationMs - getRemainingMs(timer),
        timedOut: hasExpired(timer),
        answers,
    };
    const previousAt = store.getProgress().otherEvents.at(-1)?.at;
    return { ...createEvent(store, EXAM_RESULT_EVENT, payload, previousAt), id };
}
