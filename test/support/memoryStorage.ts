/** An in-memory KeyValueStore. Tests inject faults by replacing `beforeRead` or `beforeWrite` with a throwing hook. */
export function createMemoryStorage(values = new Map<string, string>()) {
    const storage = {
        values,
        beforeRead: (_key: string) => {},
        beforeWrite: (_key: string, _value: string | null) => {},
        getAllKeys: async () => [...values.keys()],
        getItem: async (key: string) => {
            storage.beforeRead(key);
            return values.get(key) ?? null;
        },
        setItem: async (key: string, value: string) => {
            storage.beforeWrite(key, value);
            values.set(key, value);
        },
        removeItem: async (key: string) => {
            storage.beforeWrite(key, null);
            values.delete(key);
        },
    };
    return storage;
}

export function throwStorageFailure(): never {
    throw new Error('Injected storage failure');
}
