import type { UserStore } from '../journal/userStore';
import { defineRecord } from '../storage/records';

/**
 * What a reset deletes. Each scope includes the one before it: journal entries, then the other records and the
 * synced settings, then the device's own settings.
 */
export type ResetScope = 'entries' | 'account-data' | 'everything';

export interface SyncState {
    /** The account that the local data belongs to. */
    ownerId: string | null;
    /** Entries with `addedAt <= resetAt` are dropped on every device. */
    resetAt: number | null;
    /** Set from the first write of a reset to its last, so that the next start can finish an interrupted one. */
    unfinishedReset: ResetScope | null;
    /** The `since` of the next pull. */
    cursor: string | null;
    /** The server's clock minus the device's, at the last pull. */
    clockOffsetMs: number;
    lastSyncedAt: number | null;
}

/** The last account used on this device. It outlives sign-out, to recognize the same address under a new `userId`. */
export interface Account {
    userId: string;
    email: string;
    isSignedIn: boolean;
}

export const SYNC_STATE_RECORD = defineRecord<SyncState>('sync-state', {
    ownerId: null,
    resetAt: null,
    unfinishedReset: null,
    cursor: null,
    clockOffsetMs: 0,
    lastSyncedAt: null,
});

export const ACCOUNT_RECORD = defineRecord<Account | null>('account', null);

export function getSignedInAccount(store: UserStore): Account | null {
    const account = store.getRecord(ACCOUNT_RECORD);
    return account?.isSignedIn ? account : null;
}

export function estimateServerTime(store: UserStore): number {
    return store.clock.now() + store.getRecord(SYNC_STATE_RECORD).clockOffsetMs;
}

/** The `addedAt` of a new entry: always later than the last known reset. */
export function computeAddedAt(store: UserStore): number {
    return moveAfterReset(estimateServerTime(store), store.getRecord(SYNC_STATE_RECORD).resetAt);
}

export function moveAfterReset(timestamp: number, resetAt: number | null): number {
    return Math.max(timestamp, (resetAt ?? 0) + 1);
}

export function isDroppedByReset(entry: { addedAt: number }, resetAt: number | null): boolean {
    return resetAt !== null && entry.addedAt <= resetAt;
}

export function selectLatestReset(left: number | null, right: number | null): number | null {
    return left === null || right === null ? (left ?? right) : Math.max(left, right);
}
