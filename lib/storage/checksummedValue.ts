import { hashString } from '../util/hash';
import type { KeyValueStore } from './keyValueStore';
import { StorageError } from './storageError';

/** Returns `<checksum>:<JSON>`. The checksum detects corruption that still parses. */
export function encodeValue(value: unknown): string {
    const json = JSON.stringify(value);
    return `${hashString(json)}:${json}`;
}

export function decodeValue<Value>(key: string, text: string): Value {
    const separatorIndex = text.indexOf(':');
    const json = text.slice(separatorIndex + 1);
    if (text.slice(0, separatorIndex) !== String(hashString(json))) {
        throw new StorageError('corrupt-value', key);
    }
    return JSON.parse(json) as Value;
}

/** Reads a key that the store has listed, so a missing value is a failed read and not an empty one. */
export async function readText(storage: KeyValueStore, key: string): Promise<string> {
    const text = await storage.getItem(key).catch((cause: unknown) => {
        throw new StorageError('read-failed', key, cause);
    });
    if (text === null) {
        throw new StorageError('read-failed', key);
    }
    return text;
}

export async function readValue<Value>(storage: KeyValueStore, key: string): Promise<Value> {
    return decodeValue<Value>(key, await readText(storage, key));
}

export function writeValue(storage: KeyValueStore, key: string, value: unknown): Promise<void> {
    return storage.setItem(key, encodeValue(value));
}
