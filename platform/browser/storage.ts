import { createStore, del, get, keys, set } from 'idb-keyval';
import type { KeyValueStore } from '../../lib/storage/keyValueStore';

export const DATABASE_NAME = 'saltdeck';
export const OBJECT_STORE_NAME = 'values';

/** IndexedDB, because in a browser AsyncStorage is localStorage, which fails at 5 MB. */
export function createBrowserStorage(): KeyValueStore {
    const objectStore = createStore(DATABASE_NAME, OBJECT_STORE_NAME);
    return {
        getItem: async (key) => (await get<string>(key, objectStore)) ?? null,
        setItem: (key, value) => set(key, value, objectStore),
        removeItem: (key) => del(key, objectStore),
        getAllKeys: () => keys<string>(objectStore),
    };
}
