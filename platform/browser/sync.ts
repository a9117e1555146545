import { createHttpSyncService } from '../../lib/sync/httpSyncService';
import type { SyncServices } from '../../lib/sync/syncService';
import { networkMonitor } from '../networkMonitor';

const TOKEN_KEY = 'saltdeck-sync-token';

export function createBrowserSyncServices(serverUrl: string): SyncServices {
    return {
        service: createHttpSyncService(serverUrl),
        networkMonitor,
        // A browser has no keychain. localStorage keeps the token apart from the data in IndexedDB.
        tokenStore: {
            readToken: async () => localStorage.getItem(TOKEN_KEY),
            saveToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
            deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
        },
    };
}
