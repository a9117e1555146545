import type { JournalEntry } from '../journal/entries';
import { finishReset } from '../journal/reset';
import type { StoreWriter, UserStore } from '../journal/userStore';
import { REPORTS_RECORD } from '../reports/reports';
import { applySettingsChanges, SETTINGS_RECORD, SYNCED_FIELDS, type SyncedSettings } from '../settings/settings';
import { computeAddedAt } from '../sync/syncState';
import { mapSlices } from '../util/slices';
import type { Backup, ProgressListener } from './backupFormat';

const SCAN_SLICE_LENGTH = 10_000;
const WRITE_BATCH_LENGTH = 1000;

/** What a backup holds and this device lacks. */
export interface BackupDifference extends Pick<Backup, 'logs' | 'events' | 'reports'> {
    settingsFields: (keyof SyncedSettings)[];
}

export interface RestoreOptions {
    includeSettings: boolean;
    onProgress: ProgressListener;
}

export async function compareBackup(store: UserStore, backup: Backup): Promise<BackupDifference> {
    const entryIds = await collectIds(await store.readEntries());
    const settings = store.getRecord(SETTINGS_RECORD);
    return {
        logs: await selectNewItems(backup.logs, entryIds),
        events: await selectNewItems(backup.events, entryIds),
        reports: await selectNewItems(backup.reports, await collectIds(store.getRecord(REPORTS_RECORD))),
        settingsFields: SYNCED_FIELDS.filter((field) => settings[field] !== backup.settings[field]),
    };
}

/**
 * Merges by union, so repeating it changes nothing and completes an interrupted run.
 * It is one task of the write queue, so that no sync or reset runs between the comparison and the writes.
 */
export function restoreBackup(store: UserStore, backup: Backup, options: RestoreOptions): Promise<void> {
    return store.runWrite(async (writer) => {
        // A reset whose deletions failed finishes first, or its entries would count as present.
        await finishReset(store, writer);
        const difference = await compareBackup(store, backup);
        await appendMissingEntries(writer, difference, computeAddedAt(store), options.onProgress);
        if (difference.reports.length > 0) {
            await writer.saveRecord(REPORTS_RECORD, [...store.getRecord(REPORTS_RECORD), ...difference.reports]);
        }
        if (options.includeSettings && difference.settingsFields.length > 0) {
            await writer.saveRecord(SETTINGS_RECORD, applySettingsChanges(store, backup.settings));
        }
    });
}

async function appendMissingEntries(
    writer: StoreWriter,
    { events, logs }: BackupDifference,
    addedAt: number,
    onProgress: ProgressListener,
): Promise<void> {
    let savedCount = 0;

    async function appendInBatches<Item>(items: Item[], createEntry: (item: Item) => JournalEntry): Promise<void> {
        for (let offset = 0; offset < items.length; offset += WRITE_BATCH_LENGTH) {
            const batch = items.slice(offset, offset + WRITE_BATCH_LENGTH);
            await writer.appendEntries(batch.map(createEntry));
            savedCount += batch.length;
            onProgress(savedCount / (events.length + logs.length));
        }
    }

    // Events go first, so that an interrupted restore never shows a review that was undone.
    await appendInBatches(events, (event) => ({ kind: 'event', addedAt, syncStatus: 'pending', ...event }));
    await appendInBatches(logs, (log) => ({ kind: 'review', addedAt, syncStatus: 'pending', ...log }));
}

async function collectIds(items: readonly { id: string }[]): Promise<Set<string>> {
    const ids = new Set<string>();
    await mapSlices(items, SCAN_SLICE_LENGTH, (slice) => slice.forEach(({ id }) => ids.add(id)));
    return ids;
}

/** Adds each selected id to `knownIds`, so that an id that the file repeats is selected once. */
async function selectNewItems<Item extends { id: string }>(items: Item[], knownIds: Set<string>): Promise<Item[]> {
    const newItems: Item[] = [];
    await mapSlices(items, SCAN_SLICE_LENGTH, (slice) => {
        for (const item of slice) {
            if (!knownIds.has(item.id)) {
                knownIds.add(item.id);
                newItems.push(item);
            }
        }
    });
    return newItems;
}
