import type { StoreWriter, UserStore } from '../journal/userStore';
import type { SyncService } from './syncService';

/** What the steps of one sync share. */
export interface SyncRun {
    store: UserStore;
    service: SyncService;
    userId: string;
    token: string;
    signal: AbortSignal;
    /** Both counts are entries that cross the network, in either direction. */
    onProgress(completedCount: number, totalCount: number): void;
}

export function throwIfCancelled({ signal }: SyncRun): void {
    if (signal.aborted) {
        throw new Error('The sync was cancelled');
    }
}

/** Checks for cancellation inside the write queue, so that a response that arrives after sign-out changes nothing. */
export function runSyncWrite(run: SyncRun, task: (writer: StoreWriter) => Promise<void>): Promise<void> {
    return run.store.runWrite((writer) => {
        throwIfCancelled(run);
        return task(writer);
    });
}
