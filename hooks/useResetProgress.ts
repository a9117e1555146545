import { useContext, useSyncExternalStore } from 'react';
import { SyncClientContext } from '../contexts/SyncClientContext';
import { useUserStore } from '../contexts/UserStoreContext';
import { resetProgress, willResetAllDevices } from '../lib/journal/reset';

interface ResetControls {
    /** True when the reset also reaches the account's other devices. */
    resetsAllDevices: boolean;
    resetProgress(): Promise<void>;
}

export function useResetProgress(): ResetControls {
    const store = useUserStore();
    const clientResource = useContext(SyncClientContext);
    const resetsAllDevices = useSyncExternalStore(store.subscribe, () => willResetAllDevices(store));
    return {
        resetsAllDevices,
        resetProgress: async () =>
            resetsAllDevices && clientResource ? (await clientResource.load()).resetAllDevices() : resetProgress(store),
    };
}
