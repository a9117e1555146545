import { decodeValue, encodeValue, readText } from '../storage/checksummedValue';
import type { KeyValueStore } from '../storage/keyValueStore';
import type { JournalPosition } from './chunkedJournal';
import type { Progress } from './progress';

/** A cache of the progress up to `position`. It keeps start-up flat as the journal grows. */
export interface Snapshot {
    position: JournalPosition;
    progress: Progress;
}

/** A map of same-shaped objects, with the field names stored once. */
interface EncodedTable<Key> {
    fields: string[];
    keys: Key[];
    rows: unknown[][];
}

interface EncodedSnapshot {
    version: number;
    position: JournalPosition;
    cardStates: EncodedTable<string>;
    activityByDay: EncodedTable<number>;
    suspensions: EncodedTable<string>;
    stars: EncodedTable<string>;
    undoneLogIds: string[];
    otherEvents: Progress['otherEvents'];
}

/** Increment when the scheduler, the fold or the shape of Progress changes: older snapshots are then rebuilt. */
const SNAPSHOT_VERSION = 1;

export const SNAPSHOT_KEY_PREFIX = 'snapshot/';

/** The text is split into parts of this length. The first shorter part is the last. */
const PART_LENGTH = 200_000;

/** Returns null when the snapshot is missing, unreadable, partly written or of another version. */
export async function readSnapshot(storage: KeyValueStore): Promise<Snapshot | null> {
    try {
        const parts: string[] = [];
        do {
            parts.push(await readText(storage, SNAPSHOT_KEY_PREFIX + parts.length));
        } while (parts[parts.length - 1].length === PART_LENGTH);
        const encoded = decodeValue<EncodedSnapshot>(SNAPSHOT_KEY_PREFIX, parts.join(''));
        return encoded.version === SNAPSHOT_VERSION ? decodeSnapshot(encoded) : null;
    } catch {
        return null;
    }
}

export async function writeSnapshot(storage: KeyValueStore, snapshot: Snapshot): Promise<void> {
    const text = encodeValue(encodeSnapshot(snapshot));
    for (let partIndex = 0; partIndex * PART_LENGTH <= text.length; partIndex++) {
        const offset = partIndex * PART_LENGTH;
        await storage.setItem(SNAPSHOT_KEY_PREFIX + partIndex, text.slice(offset, offset + PART_LENGTH));
    }
}

function encodeSnapshot({ position, progress }: Snapshot): EncodedSnapshot {
    return {
        version: SNAPSHOT_VERSION,
        position,
        cardStates: encodeTable(progress.cardStates),
        activityByDay: encodeTable(progress.activityByDay),
        suspensions: encodeTable(progress.suspensions),
        stars: encodeTable(progress.stars),
        undoneLogIds: [...progress.undoneLogIds],
        otherEvents: progress.otherEvents,
    };
}

function decodeSnapshot(encoded: EncodedSnapshot): Snapshot {
    return {
        position: encoded.position,
        progress: {
            cardStates: decodeTable(encoded.cardStates),
            activityByDay: decodeTable(encoded.activityByDay),
            suspensions: decodeTable(encoded.suspensions),
            stars: decodeTable(encoded.stars),
            undoneLogIds: new Set(encoded.undoneLogIds),
            otherEvents: encoded.otherEvents,
        },
    };
}

function encodeTable<Key, Value extends object>(table: ReadonlyMap<Key, Value>): EncodedTable<Key> {
    const values = [...table.values()];
    const fields = Object.keys(values[0] ?? {}) as (keyof Value & string)[];
    return { fields, keys: [...table.keys()], rows: values.map((value) => fields.map((field) => value[field])) };
}

function decodeTable<Key, Value>({ fields, keys, rows }: EncodedTable<Key>): Map<Key, Value> {
    const table = new Map<Key, Value>();
    rows.forEach((row, rowIndex) => {
        const value: Record<string, unknown> = {};
        for (let column = 0; column < fields.length; column++) {
            value[fields[column]] = row[column];
        }
        table.set(keys[rowIndex], value as Value);
    });
    return table;
}
