import type { Grade } from '../scheduling/grade';

export const MAX_REVIEW_DURATION_MS = 60_000;

export type ReviewMode = 'flash' | 'quiz';

/** `pending` entries form the outbox. A `rejected` entry stays on the device and is not sent again. */
export type SyncStatus = 'pending' | 'acknowledged' | 'rejected';

/** All timestamps are epoch milliseconds; only the wire and backups use ISO strings. */
interface EntryBase {
    id: string;
    /** When the entry joined the journal, on the server's clock. Only Reset reads it. */
    addedAt: number;
    syncStatus: SyncStatus;
}

export interface ReviewLog extends EntryBase {
    kind: 'review';
    cardId: string;
    mode: ReviewMode;
    grade: Grade;
    reviewedAt: number;
    /** Informational: replay ignores `elapsedDays` and `scheduledDays`, because a merge makes them stale. */
    elapsedDays: number;
    scheduledDays: number;
    deviceId: string;
    desiredRetention: number;
    /** Positive east of Greenwich. */
    utcOffsetMinutes: number;
    durationMs: number;
}

/** Anything other than a review. Types that this version does not know are stored and forwarded unchanged. */
export interface JournalEvent extends EntryBase {
    kind: 'event';
    type: string;
    at: number;
    /** Its keys exclude `id`, `type`, `at` and `addedAt`, because the wire format merges it with them. */
    payload: Record<string, unknown>;
}

export type JournalEntry = ReviewLog | JournalEvent;

export function isReviewLog(entry: JournalEntry): entry is ReviewLog {
    return entry.kind === 'review';
}

export function isJournalEvent(entry: JournalEntry): entry is JournalEvent {
    return entry.kind === 'event';
}
