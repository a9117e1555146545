import type { StorageLock } from '../storage/keyValueStore';
import { SYNC_STATE_RECORD } from '../sync/syncState';
import { createObservable, type Observable } from '../util/observable';
import { quarantineValue } from './quarantine';
import { finishReset } from './reset';
import { openUserStore, type StoreDependencies, type UserStore } from './userStore';

export type StoreStatus =
    | { name: 'loading' }
    | { name: 'blocked' }
    | { name: 'failed'; error: unknown }
    | { name: 'ready'; store: UserStore };

export interface StoreLoader extends Observable<StoreStatus> {
    retryOpen(): Promise<void>;
    /** Sets the corrupt value at `key` aside, then opens the rest. */
    quarantineAndOpen(key: string): Promise<void>;
    /** Reads the older chunks that start-up skips, so that a card's history opens at once and a fault is shown. */
    preloadHistory(): Promise<void>;
}

/** Starts to open the store at once, and tracks the outcome. */
export function createStoreLoader(dependencies: StoreDependencies & { storageLock: StorageLock }): StoreLoader {
    const loader = createObservable<{ status: StoreStatus }>({ status: { name: 'loading' } });
    const getStatus = (): StoreStatus => loader.getState().status;
    const setStatus = (status: StoreStatus): void => loader.updateState({ status });
    const lockAcquired = dependencies.storageLock.acquire(() => setStatus({ name: 'blocked' }));

    async function openStore(corruptKey?: string): Promise<void> {
        try {
            await lockAcquired;
            setStatus({ name: 'loading' });
            if (corruptKey !== undefined) {
                await quarantineValue(dependencies.storage, corruptKey);
            }
            const store = await openUserStore(dependencies);
            if (store.getRecord(SYNC_STATE_RECORD).unfinishedReset) {
                await store.runWrite((writer) => finishReset(store, writer));
            }
            setStatus({ name: 'ready', store });
        } catch (error) {
            setStatus({ name: 'failed', error });
        }
    }

    void openStore();

    return {
        getState: getStatus,
        subscribe: loader.subscribe,
        retryOpen: () => openStore(),
        quarantineAndOpen: openStore,
        preloadHistory: async () => {
            const status = getStatus();
            if (status.name === 'ready') {
                await status.store.preloadEntries().catch((error: unknown) => setStatus({ name: 'failed', error }));
            }
        },
    };
}
