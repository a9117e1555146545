import type { UserStore } from '../journal/userStore';
import { SETTINGS_RECORD } from '../settings/settings';
import { createTaskQueue } from '../util/async';
import { createObservable, type Observable } from '../util/observable';
import { MINUTE_MS, SECOND_MS } from '../util/time';
import { requireToken } from './account';
import { MAX_ENTRIES_PER_CALL } from './protocol/limits';
import { classifyFailure, type SyncFailure } from './syncError';
import { synchronizeStore } from './syncLoop';
import type { SyncDependencies } from './syncService';
import { getSignedInAccount, type Account } from './syncState';

export const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;

export interface SyncActivity {
    isRunning: boolean;
    /** From 0 to 1 during a sync of more than one page; otherwise null. */
    progressRatio: number | null;
    /** Why the last sync failed. */
    failure: SyncFailure | null;
}

export interface SyncScheduler {
    activity: Observable<SyncActivity>;
    /** Resolves when a sync that started after this call has ended. It never rejects: see `activity`. */
    requestSync(): Promise<void>;
    /** Cancels the running sync and its retry, and resolves when it has ended. */
    cancelSync(): Promise<void>;
}

/** Runs one sync at a time, only while signed in with sync on, and retries failures with exponential backoff. */
export function createSyncScheduler({ store, service, tokenStore }: SyncDependencies): SyncScheduler {
    const activity = createObservable<SyncActivity>({ isRunning: false, progressRatio: null, failure: null });
    const enqueueTask = createTaskQueue();
    let queuedSync: Promise<void> | null = null;
    let runningSync = Promise.resolve();
    let abortController: AbortController | undefined;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let retryDelayMs = FIRST_RETRY_DELAY_MS;

    function requestSync(): Promise<void> {
        queuedSync ??= enqueueTask(() => {
            queuedSync = null;
            const account = getSyncingAccount(store);
            runningSync = account ? attemptSync(account) : Promise.resolve();
            return runningSync;
        });
        return queuedSync;
    }

    async function attemptSync({ userId }: Account): Promise<void> {
        clearTimeout(retryTimer);
        abortController = new AbortController();
        const { signal } = abortController;
        let failure: SyncFailure | null = null;
        activity.updateState({ isRunning: true });
        try {
            const token = await requireToken(tokenStore);
            await synchronizeStore({ store, service, userId, token, signal, onProgress: reportProgress });
            retryDelayMs = FIRST_RETRY_DELAY_MS;
        } catch (error) {
            failure = signal.aborted ? null : classifyFailure(error);
        }
        if (failure !== null && failure !== 'unauthorized') {
            retryTimer = setTimeout(requestSync, retryDelayMs);
            retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
        }
        activity.updateState({ isRunning: false, progressRatio: null, failure });
    }

    function reportProgress(completedCount: number, totalCount: number): void {
        if (totalCount > MAX_ENTRIES_PER_CALL) {
            activity.updateState({ progressRatio: completedCount / totalCount });
        }
    }

    async function cancelSync(): Promise<void> {
        clearTimeout(retryTimer);
        abortController?.abort();
        await runningSync;
        activity.updateState({ failure: null });
    }

    return { activity, requestSync, cancelSync };
}

function getSyncingAccount(store: UserStore): Account | null {
    return store.getRecord(SETTINGS_RECORD).syncEnabled ? getSignedInAccount(store) : null;
}
