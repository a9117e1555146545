import type { ExamForm } from '../content/examTypes';
import type { UserStore } from '../journal/userStore';
import { clamp } from '../util/math';
import { createObservable, type Observable } from '../util/observable';
import { alignAnswers, createAnswer, type ExamAnswer } from './answers';
import { advanceTimer, hasExpired, type ExamTimer } from './examTimer';
import type { ItemResponse } from './responses';
import { discardSitting, saveSitting, submitSitting, type Sitting } from './sitting';

export type ExamWrite = 'save' | 'submit' | 'discard';

export interface ExamSessionState {
    itemIndex: number;
    answers: readonly ExamAnswer[];
    isExpired: boolean;
    /** The write that last failed. The answers stay in memory, so it can be repeated. */
    failedWrite: ExamWrite | null;
}

/** A sitting on screen. Each change shows at once and is then saved. */
export interface ExamSession extends Observable<ExamSessionState> {
    form: ExamForm;
    seed: number;
    /** Apart from the state, so that a tick re-renders only the countdown. */
    timer: Observable<ExamTimer>;
    setResponse(response: ItemResponse): Promise<void>;
    toggleFlag(): Promise<void>;
    showItem(itemIndex: number): Promise<void>;
    /** Reads the clock, and submits once the timer has expired. */
    checkDeadline(): Promise<void>;
    saveAnswers(): Promise<void>;
    submitAnswers(): Promise<void>;
    discardAnswers(): Promise<void>;
}

export function createExamSession(store: UserStore, form: ExamForm, sitting: Sitting): ExamSession {
    const timer = createObservable(advanceTimer(sitting.timer, store.clock.now()));
    const isExpired = hasExpired(timer.getState());
    const session = createObservable<ExamSessionState>({
        itemIndex: clampItemIndex(sitting.itemIndex),
        // After the deadline a changed item cannot be answered again, so its saved credit stands.
        answers: isExpired ? sitting.answers : alignAnswers(form, sitting.answers),
        isExpired,
        failedWrite: null,
    });
    let isSubmitting = false;

    function clampItemIndex(itemIndex: number): number {
        return clamp(itemIndex, 0, form.items.length - 1);
    }

    function readTimer(): ExamTimer {
        return advanceTimer(timer.getState(), store.clock.now());
    }

    function readSitting(): Sitting {
        const { itemIndex, answers } = session.getState();
        return { ...sitting, timer: readTimer(), itemIndex, answers };
    }

    async function trackWrite(name: ExamWrite, write: Promise<void>): Promise<void> {
        try {
            await write;
            if (session.getState().failedWrite) {
                session.updateState({ failedWrite: null });
            }
        } catch {
            session.updateState({ failedWrite: name });
        }
    }

    function saveAnswers(): Promise<void> {
        return trackWrite('save', saveSitting(store, readSitting()));
    }

    async function submitAnswers(): Promise<void> {
        if (!isSubmitting) {
            isSubmitting = true;
            await trackWrite('submit', submitSitting(store, readSitting()));
            isSubmitting = false;
        }
    }

    async function checkDeadline(): Promise<void> {
        const previousDeadline = timer.getState().deadline;
        timer.updateState(readTimer());
        if (hasExpired(timer.getState())) {
            session.updateState({ isExpired: true });
            await submitAnswers();
        } else if (timer.getState().deadline !== previousDeadline) {
            await saveAnswers();
        }
    }

    async function applyChanges(changes: Partial<ExamSessionState>): Promise<void> {
        if (!isSubmitting && !hasExpired(readTimer())) {
            session.updateState(changes);
            await saveAnswers();
        }
    }

    function updateAnswer(update: (answer: ExamAnswer, itemIndex: number) => ExamAnswer): Promise<void> {
        const { itemIndex, answers } = session.getState();
        return applyChanges({
            answers: answers.map((answer, index) => (index === itemIndex ? update(answer, index) : answer)),
        });
    }

    return {
        form,
        seed: sitting.seed,
        timer,
        getState: session.getState,
        subscribe: session.subscribe,
        checkDeadline,
        saveAnswers,
        submitAnswers,
        discardAnswers: () => trackWrite('discard', discardSitting(store, sitting.id)),
        setResponse: (response) =>
            updateAnswer((answer, index) => createAnswer(form.items[index], response, answer.isFlagged)),
        toggleFlag: () => updateAnswer((answer) => ({ ...answer, isFlagged: !answer.isFlagged })),
        showItem: (itemIndex) => applyChanges({ itemIndex: clampItemIndex(itemIndex) }),
    };
}
