import { readText } from '../storage/checksummedValue';
import { removeKeysWithPrefix, type KeyValueStore } from '../storage/keyValueStore';
import { hashString } from '../util/hash';
import { SNAPSHOT_KEY_PREFIX } from './snapshot';

export const QUARANTINE_KEY_PREFIX = 'quarantine/';

/** Moves a corrupt value to a key that the app never reads, so that the rest of the data opens. */
export async function quarantineValue(storage: KeyValueStore, key: string): Promise<void> {
    const text = await readText(storage, key);
    await storage.setItem(`${QUARANTINE_KEY_PREFIX}${key}/${hashString(text)}`, text);
    await removeKeysWithPrefix(storage, SNAPSHOT_KEY_PREFIX);
    await storage.removeItem(key);
}
