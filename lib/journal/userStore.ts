import { writeValue } from '../storage/checksummedValue';
import { ensureFormatVersion } from '../storage/formatVersion';
import type { KeyValueStore } from '../storage/keyValueStore';
import { defineRecord, readRecords, type RecordDefinition } from '../storage/records';
import { createTaskQueue } from '../util/async';
import { createObservable } from '../util/observable';
import type { Clock } from '../util/time';
import type { JournalEntry } from './entries';
import { FoldedJournal, type SyncFields } from './foldedJournal';
import type { Progress } from './progress';

export interface StoreDependencies {
    storage: KeyValueStore;
    clock: Clock;
    /** Returns a lower-case UUID. */
    createId(): string;
}

/** Each operation is durable when its promise resolves. There is no rollback across operations. */
export interface StoreWriter {
    /** The ids of `entries` must be new to the journal. */
    appendEntries(entries: readonly JournalEntry[]): Promise<void>;
    /** `getChanges` returns null for an entry that stays as it is. */
    updateSyncFields(getChanges: (entry: JournalEntry) => SyncFields | null): Promise<void>;
    removeEntries(shouldRemove: (entry: JournalEntry) => boolean): Promise<void>;
    saveRecord<Value>(definition: RecordDefinition<Value>, value: Value): Promise<void>;
    removeRecordsExcept(retained: readonly RecordDefinition<unknown>[]): Promise<void>;
}

/** All of the user's data on this device, behind one write queue. */
export interface UserStore extends StoreDependencies {
    getProgress(): Progress;
    getRecord<Value>(definition: RecordDefinition<Value>): Value;
    /** The whole journal in the order it was saved. The first call reads it from storage; later calls are cheap. */
    readEntries(): Promise<JournalEntry[]>;
    /** Does the first `readEntries` call's work ahead of time, at a pace that leaves room for input. */
    preloadEntries(): Promise<void>;
    /** Runs `task` alone in the write queue, then notifies subscribers. A nested call would deadlock. */
    runWrite<Result>(task: (writer: StoreWriter) => Promise<Result>): Promise<Result>;
    subscribe(listener: () => void): () => void;
}

export const DEVICE_ID_RECORD = defineRecord('device-id', '');

/** Rejects with a StorageError, and overwrites nothing, when stored data cannot be read. */
export async function openUserStore({ storage, clock, createId }: StoreDependencies): Promise<UserStore> {
    const keys = await storage.getAllKeys();
    await ensureFormatVersion(storage, keys);
    const [records, journal] = await Promise.all([readRecords(storage, keys), FoldedJournal.open(storage, keys)]);
    const changes = createObservable({ revision: 0 });
    const enqueueTask = createTaskQueue();

    const writer: StoreWriter = {
        appendEntries: (entries) => journal.appendEntries(entries),
        updateSyncFields: (getChanges) => journal.updateSyncFields(getChanges),
        removeEntries: (shouldRemove) => journal.removeEntries(shouldRemove),
        saveRecord: async ({ key }, value) => {
            await writeValue(storage, key, value);
            records.set(key, value);
        },
        removeRecordsExcept: async (retained) => {
            for (const key of [...records.keys()]) {
                if (!retained.some((definition) => definition.key === key)) {
                    await storage.removeItem(key);
                    records.delete(key);
                }
            }
        },
    };

    function enqueueSnapshot(): void {
        // The snapshot is only a cache: after a failure, the next write tries again.
        enqueueTask(() => journal.saveSnapshotIfDue()).catch(() => undefined);
    }

    if (!records.has(DEVICE_ID_RECORD.key)) {
        await writer.saveRecord(DEVICE_ID_RECORD, createId());
    }
    enqueueSnapshot();

    return {
        storage,
        clock,
        createId,
        subscribe: changes.subscribe,
        getProgress: () => journal.progress,
        getRecord: <Value>({ key, defaultValue }: RecordDefinition<Value>) =>
            records.has(key) ? (records.get(key) as Value) : defaultValue,
        readEntries: () => journal.readEntries(),
        preloadEntries: () => journal.preloadEntries(),
        runWrite: (task) =>
            enqueueTask(() => task(writer)).finally(() => {
                changes.updateState({ revision: changes.getState().revision + 1 });
                enqueueSnapshot();
            }),
    };
}

/** Replaces a record with `update(current)`, inside the write queue. */
export function updateRecord<Value>(
    store: UserStore,
    definition: RecordDefinition<Value>,
    update: (current: Value) => Value,
): Promise<void> {
    return store.runWrite((writer) => writer.saveRecord(definition, update(store.getRecord(definition))));
}
