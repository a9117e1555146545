import { addNetworkStateListener } from 'expo-network';
import type { NetworkMonitor } from '../lib/sync/syncService';

export const networkMonitor: NetworkMonitor = {
    subscribeToReconnect: (listener) => {
        const subscription = addNetworkStateListener(({ isConnected }) => {
            if (isConnected) {
                listener();
            }
        });
        return () => subscription.remove();
    },
};
