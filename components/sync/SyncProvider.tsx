import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { SyncClientContext } from '../../contexts/SyncClientContext';
import { useUserStore } from '../../contexts/UserStoreContext';
import { useSetting } from '../../hooks/useRecord';
import type { UserStore } from '../../lib/journal/userStore';
import type { SyncClient } from '../../lib/sync/syncClient';
import type { SyncServices } from '../../lib/sync/syncService';
import { getSignedInAccount } from '../../lib/sync/syncState';
import { createLazyResource, type LazyResource } from '../../lib/util/lazyResource';
import { SyncTriggers } from './SyncTriggers';

interface SyncProviderProps {
    children: ReactNode;
}

/** Loads the sync code only when sync is on or a screen asks for it. */
export function SyncProvider({ children }: SyncProviderProps): ReactElement {
    const { sync } = useServices();
    const store = useUserStore();
    const isEnabled = useSetting('syncEnabled');
    const [clientResource] = useState(() => (sync ? createClientResource(store, sync) : null));
    const [client, setClient] = useState<SyncClient | null>(null);

    useEffect(() => {
        if (isEnabled) {
            // Not through Suspense: when the code cannot load, studying must go on.
            clientResource?.load().then(setClient, clientResource.clearFailure);
        }
    }, [clientResource, isEnabled]);

    useEffect(() => {
        if (!getSignedInAccount(store)) {
            // iOS keeps the keychain after an uninstall. After a failure, the next launch tries again.
            sync?.tokenStore.deleteToken().catch(() => undefined);
        }
    }, [store, sync]);

    return (
        <SyncClientContext value={clientResource}>
            {children}
            {sync && client && isEnabled && <SyncTriggers client={client} networkMonitor={sync.networkMonitor} />}
        </SyncClientContext>
    );
}

function createClientResource(store: UserStore, { service, tokenStore }: SyncServices): LazyResource<SyncClient> {
    return createLazyResource(async () => {
        const { createSyncClient } = await import('../../lib/zodModules');
        return createSyncClient({ store, service, tokenStore });
    });
}
