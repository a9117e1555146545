import { useSyncExternalStore } from 'react';
import { useRequiredContext } from '../contexts/requiredContext';
import { SyncClientContext } from '../contexts/SyncClientContext';
import { useUserStore } from '../contexts/UserStoreContext';
import type { SyncClient } from '../lib/sync/syncClient';
import { getSignedInAccount, type Account } from '../lib/sync/syncState';
import { useResource } from './useContent';

/** Suspends until the sync code has loaded. */
export function useSyncClient(): SyncClient {
    return useResource(useRequiredContext(SyncClientContext, 'SyncClientContext'));
}

export function useSignedInAccount(): Account | null {
    const store = useUserStore();
    return useSyncExternalStore(store.subscribe, () => getSignedInAccount(store));
}
