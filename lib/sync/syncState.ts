import type { UserStore } from '../journal/userStore';
import { defineRecord } from '../storage/records';

export interface SyncState {
    /** The account that the local data belongs to. */
    ownerId: string | null;
    /** Entries with `addedAt <= resetAt` are dropped on every device. */
    resetAt: number | null;
    /** The `since` of the next pull. */
    cursor: string | null;
    /** The server's clock minus the device's, at the last pull. */
    clockOffsetMs: number;
    lastSyncedAt: number | null;
}

export const SYNC_STATE_RECORD = defineRecord<SyncState>('sync-state', {
    ownerId: null,
    resetAt: null,
    cursor: null,
    clockOffsetMs: 0,
    lastSyncedAt: null,
});

export function estimateServerTime(store: UserStore): number {
    return store.clock.now() + store.getRecord(SYNC_STATE_RECORD).clockOffsetMs;
}

/** The `addedAt` of a new entry: always later than the last known reset. */
export function computeAddedAt(store: UserStore): number {
    const { resetAt } = store.getRecord(SYNC_STATE_RECORD);
    return Math.max(estimateServerTime(store), (resetAt ?? 0) + 1);
}

export function isDroppedByReset(entry: { addedAt: number }, resetAt: number | null): boolean {
    return resetAt !== null && entry.addedAt <= resetAt;
}

export function selectLatestReset(left: number | null, right: number | null): number | null {
    return left === null || right === null ? (left ?? right) : Math.max(left, right);
}
