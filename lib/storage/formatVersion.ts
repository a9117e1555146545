import { readText } from './checksummedValue';
import type { KeyValueStore } from './keyValueStore';
import { StorageError } from './storageError';

const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'format-version';

/** Writes the version into a new store, and refuses a store that a newer release has written. */
export async function ensureFormatVersion(storage: KeyValueStore, keys: readonly string[]): Promise<void> {
    if (!keys.includes(FORMAT_VERSION_KEY)) {
        await storage.setItem(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
        return;
    }
    const storedVersion = Number(await readText(storage, FORMAT_VERSION_KEY));
    if (storedVersion !== FORMAT_VERSION) {
        throw new StorageError(storedVersion > FORMAT_VERSION ? 'newer-format' : 'corrupt-value', FORMAT_VERSION_KEY);
    }
}
