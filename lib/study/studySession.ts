import type { Catalog } from '../content/types';
import { recordReview, undoReview } from '../journal/actions';
import type { ReviewLog } from '../journal/entries';
import type { UserStore } from '../journal/userStore';
import type { Grade } from '../scheduling/grade';
import { createObservable, type Observable } from '../util/observable';
import { isCardActive } from './activeCards';
import { countQueue, type QueueCounts } from './queue';
import { buildSessionQueue } from './sessionQueue';
import { readStudyData, type StudyData, type StudyScope } from './studyData';

export interface SessionState {
    /** The store's data, which changes together with the card so that a grade is drawn once. */
    data: StudyData;
    /** Null while the summary shows. */
    cardId: string | null;
    shownAt: number;
    isRevealed: boolean;
    /** Includes the card on screen. */
    remaining: QueueCounts;
    /** The session's saved grades, without those undone. */
    logs: readonly ReviewLog[];
    /** The write that last failed. Nothing changed, so it can be repeated. */
    failedWrite: 'grade' | 'undo' | null;
}

export interface StudySession extends Observable<SessionState> {
    revealAnswer(): void;
    /** Shows the next card only after the grade is saved. */
    gradeCard(grade: Grade): Promise<void>;
    undoLastGrade(): Promise<void>;
    showSummary(): void;
    showNextCard(): void;
    /** Reads the store again, and shows the next card if the card on screen has been suspended or locked. */
    refreshData(): void;
}

type CardView = Omit<SessionState, 'logs'>;

export function createStudySession(store: UserStore, catalog: Catalog, scope: StudyScope): StudySession {
    const session = createObservable<SessionState>({ ...createNextView([]), logs: [] });
    let isWriting = false;

    function createNextView(logs: readonly ReviewLog[]): CardView {
        const data = readStudyData(store, catalog);
        const queue = buildSessionQueue(data, scope, logs);
        return {
            data,
            cardId: queue[0]?.id ?? null,
            shownAt: data.time.now,
            isRevealed: false,
            remaining: countQueue(data, queue),
            failedWrite: null,
        };
    }

    function showNextCard(): void {
        session.updateState(createNextView(session.getState().logs));
    }

    function refreshData(): void {
        // `runExclusiveWrite` calls this again when the write ends.
        if (isWriting) {
            return;
        }
        const { cardId } = session.getState();
        const data = readStudyData(store, catalog);
        if (cardId !== null && !isCardActive(data, cardId)) {
            showNextCard();
        } else {
            session.updateState({ data });
        }
    }

    async function runExclusiveWrite(name: 'grade' | 'undo', write: () => Promise<SessionState>): Promise<void> {
        if (isWriting) {
            return;
        }
        isWriting = true;
        try {
            session.updateState(await write());
        } catch {
            session.updateState({ failedWrite: name });
        }
        isWriting = false;
        refreshData();
    }

    return {
        getState: session.getState,
        subscribe: session.subscribe,
        showNextCard,
        refreshData,
        revealAnswer: () => session.updateState({ isRevealed: true }),
        showSummary: () => session.updateState({ cardId: null, failedWrite: null }),
        gradeCard: async (grade) => {
            const { cardId, isRevealed, shownAt, logs } = session.getState();
            if (cardId === null || !isRevealed) {
                return;
            }
            await runExclusiveWrite('grade', async () => {
                const durationMs = store.clock.now() - shownAt;
                const nextLogs = [...logs, await recordReview(store, { cardId, grade, mode: 'flash', durationMs })];
                return { ...createNextView(nextLogs), logs: nextLogs };
            });
        },
        undoLastGrade: async () => {
            const { logs } = session.getState();
            const lastLog = logs.at(-1);
            if (!lastLog) {
                return;
            }
            await runExclusiveWrite('undo', async () => {
                await undoReview(store, lastLog.id);
                const nextLogs = logs.slice(0, -1);
                return { ...createNextView(nextLogs), cardId: lastLog.cardId, logs: nextLogs };
            });
        },
    };
}
