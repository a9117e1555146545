import type { JournalEntry, SyncStatus } from '../journal/entries';
import type { UserStore } from '../journal/userStore';
import { mapSlices } from '../util/slices';

const SCAN_SLICE_LENGTH = 20_000;

export type OutboxCounts = Record<'pending' | 'rejected', number>;

/** The `pending` entries are the outbox. */
export async function readEntriesWithStatus(store: UserStore, syncStatus: SyncStatus): Promise<JournalEntry[]> {
    const slices = await mapSlices(await store.readEntries(), SCAN_SLICE_LENGTH, (entries) =>
        entries.filter((entry) => entry.syncStatus === syncStatus),
    );
    // `concat` copies whole arrays, where `flat` visits each of 100,000 elements.
    return ([] as JournalEntry[]).concat(...slices);
}

export async function countOutbox(store: UserStore): Promise<OutboxCounts> {
    const counts = { pending: 0, rejected: 0 };
    for (const { syncStatus } of await store.readEntries()) {
        if (syncStatus !== 'acknowledged') {
            counts[syncStatus]++;
        }
    }
    return counts;
}
