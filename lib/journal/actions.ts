import type { Grade } from '../scheduling/grade';
import { countElapsedDays, scheduleReview, type ReviewInput } from '../scheduling/scheduler';
import { SETTINGS_RECORD } from '../settings/settings';
import { computeAddedAt } from '../sync/syncState';
import { clamp } from '../util/math';
import { MAX_REVIEW_DURATION_MS, type JournalEvent, type ReviewLog, type ReviewMode } from './entries';
import { DEVICE_ID_RECORD, type UserStore } from './userStore';

export interface Answer {
    cardId: string;
    grade: Grade;
    mode: ReviewMode;
    durationMs: number;
}

/** The scheduler's input for a grade. It is always later than the card's last review, even if the clock went back. */
export function createReviewInput(store: UserStore, cardId: string, grade: Grade): ReviewInput {
    const lastReview = store.getProgress().cardStates.get(cardId)?.lastReview ?? 0;
    const reviewedAt = Math.max(store.clock.now(), lastReview + 1);
    return {
        cardId,
        grade,
        reviewedAt,
        utcOffsetMinutes: store.clock.getUtcOffsetMinutes(reviewedAt),
        desiredRetention: store.getRecord(SETTINGS_RECORD).desiredRetention,
    };
}

/** Resolves only when the log is saved. */
export function recordReview(store: UserStore, answer: Answer): Promise<ReviewLog> {
    return store.runWrite(async (writer) => {
        const input = createReviewInput(store, answer.cardId, answer.grade);
        const previous = store.getProgress().cardStates.get(answer.cardId);
        const next = scheduleReview(previous, input);
        const log: ReviewLog = {
            kind: 'review',
            id: store.createId(),
            addedAt: computeAddedAt(store),
            syncStatus: 'pending',
            ...input,
            mode: answer.mode,
            elapsedDays: countElapsedDays(previous, next.lastStudyDay),
            scheduledDays: next.scheduledDays,
            deviceId: store.getRecord(DEVICE_ID_RECORD),
            durationMs: clamp(Math.round(answer.durationMs), 0, MAX_REVIEW_DURATION_MS),
        };
        await writer.appendEntries([log]);
        return log;
    });
}

/** Builds an unsaved event that is timestamped after `previousAt`, even if the clock went back. */
export function createEvent(
    store: UserStore,
    type: string,
    payload: JournalEvent['payload'],
    previousAt = 0,
): JournalEvent {
    const at = Math.max(store.clock.now(), previousAt + 1);
    return {
        kind: 'event',
        id: store.createId(),
        addedAt: computeAddedAt(store),
        syncStatus: 'pending',
        type,
        at,
        payload,
    };
}

export function undoReview(store: UserStore, logId: string): Promise<void> {
    return store.runWrite((writer) => writer.appendEntries([createEvent(store, 'undo', { logId })]));
}

export function setCardSuspended(store: UserStore, cardId: string, suspended: boolean): Promise<void> {
    return store.runWrite((writer) => {
        const previousAt = store.getProgress().suspensions.get(cardId)?.at;
        return writer.appendEntries([createEvent(store, 'suspend', { cardId, suspended }, previousAt)]);
    });
}

export function setCardStarred(store: UserStore, cardId: string, starred: boolean): Promise<void> {
    return store.runWrite((writer) => {
        const previousAt = store.getProgress().stars.get(cardId)?.at;
        return writer.appendEntries([createEvent(store, 'star', { cardId, starred }, previousAt)]);
    });
}
