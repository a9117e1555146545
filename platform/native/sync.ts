import * as SecureStore from 'expo-secure-store';
import { createHttpSyncService } from '../../lib/sync/httpSyncService';
import type { SyncServices } from '../../lib/sync/syncService';
import { networkMonitor } from '../networkMonitor';

const TOKEN_KEY = 'sync-token';

/** Readable by a sync that starts as the screen locks, and never restored to another device. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createNativeSyncServices(serverUrl: string): SyncServices {
    return {
        service: createHttpSyncService(serverUrl),
        networkMonitor,
        tokenStore: {
            readToken: () => SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
            saveToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS),
            deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
        },
    };
}
