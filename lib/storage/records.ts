import { readValue } from './checksummedValue';
import type { KeyValueStore } from './keyValueStore';

/** A small JSON value under its own key. All records load at start. */
export interface RecordDefinition<Value> {
    key: string;
    defaultValue: Value;
}

const RECORD_KEY_PREFIX = 'record/';

export function defineRecord<Value>(name: string, defaultValue: Value): RecordDefinition<Value> {
    return { key: RECORD_KEY_PREFIX + name, defaultValue };
}

export async function readRecords(storage: KeyValueStore, keys: readonly string[]): Promise<Map<string, unknown>> {
    const recordKeys = keys.filter((key) => key.startsWith(RECORD_KEY_PREFIX));
    return new Map(await Promise.all(recordKeys.map(async (key) => [key, await readValue(storage, key)] as const)));
}
