/** Each call is atomic for its one key. Nothing is atomic across keys. */
export interface KeyValueStore {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
    getAllKeys(): Promise<readonly string[]>;
}

/** Gives one running instance of the app exclusive use of the store. */
export interface StorageLock {
    /** Resolves once the lock is held, for the life of the instance. Calls `onBlocked` first if another holds it. */
    acquire(onBlocked: () => void): Promise<void>;
}

export async function removeKeysWithPrefix(storage: KeyValueStore, prefix: string): Promise<void> {
    for (const key of await storage.getAllKeys()) {
        if (key.startsWith(prefix)) {
            await storage.removeItem(key);
        }
    }
}
