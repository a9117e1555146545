import type { KeyValueStore } from '../../lib/storage/keyValueStore';

/** Tests inject faults by replacing `beforeRead` or `beforeWrite` with a throwing hook. */
export interface MemoryStorage extends KeyValueStore {
    values: Map<string, string>;
    beforeRead(key: string): void;
    beforeWrite(key: string, value: string | null): void;
}

export function createMemoryStorage(values = new Map<string, string>()): MemoryStorage {
    const storage: MemoryStorage = {
        values,
        beforeRead: () => {},
        beforeWrite: () => {},
        getAllKeys: async () => [...values.keys()],
        getItem: async (key) => {
            storage.beforeRead(key);
            return values.get(key) ?? null;
        },
        setItem: async (key, value) => {
            storage.beforeWrite(key, value);
            values.set(key, value);
        },
        removeItem: async (key) => {
            storage.beforeWrite(key, null);
            values.delete(key);
        },
    };
    return storage;
}

export function throwStorageFailure(): never {
    throw new Error('Injected storage failure');
}
