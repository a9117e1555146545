import type { JournalEntry } from '../journal/entries';
import { finishReset } from '../journal/reset';
import type { StoreWriter, UserStore } from '../journal/userStore';
import { SETTINGS_RECORD } from '../settings/settings';
import { MAX_CLOCK_ERROR_MS } from './protocol/limits';
import type { PulledPage } from './pull';
import { mergeSettings } from './settingsMerge';
import { runSyncWrite, type SyncRun } from './syncRun';
import { isDroppedByReset, moveAfterReset, selectLatestReset, SYNC_STATE_RECORD } from './syncState';

/** The cursor is the last write, so after a kill at any earlier one the same page is pulled and saved again. */
export function savePage(run: SyncRun, page: PulledPage): Promise<void> {
    const { store, userId } = run;
    return runSyncWrite(run, async (writer) => {
        // A reset whose deletions failed must finish first, or its entries could be restamped past it.
        await finishReset(store, writer);
        await saveAccountState(store, writer, userId, page);
        await finishReset(store, writer);
        await saveEntries(store, writer, page.entries);
        await saveSettings(store, writer, page);
        await writer.saveRecord(SYNC_STATE_RECORD, { ...store.getRecord(SYNC_STATE_RECORD), cursor: page.nextSince });
    });
}

/** Saves the owner, the clock offset and `resetAt`, after restamping the entries that cannot be ordered against it. */
async function saveAccountState(
    store: UserStore,
    writer: StoreWriter,
    userId: string,
    page: PulledPage,
): Promise<void> {
    const previous = store.getRecord(SYNC_STATE_RECORD);
    const resetAt = selectLatestReset(previous.resetAt, page.resetAt);
    const addedAt = moveAfterReset(page.serverTime, resetAt);
    if (previous.ownerId === null) {
        // The data joins the account now. Acknowledgements and timestamps from a former owner mean nothing here.
        await writer.updateSyncFields(() => ({ addedAt, syncStatus: 'pending' }));
        await writer.saveRecord(SETTINGS_RECORD, { ...store.getRecord(SETTINGS_RECORD), updatedAt: 0 });
    } else if (Math.abs(page.clockOffsetMs - previous.clockOffsetMs) > MAX_CLOCK_ERROR_MS) {
        await writer.updateSyncFields((entry) => (entry.syncStatus === 'pending' ? { addedAt } : null));
    }
    await writer.saveRecord(SYNC_STATE_RECORD, {
        ...previous,
        ownerId: userId,
        clockOffsetMs: page.clockOffsetMs,
        resetAt,
        unfinishedReset: resetAt === previous.resetAt ? null : 'entries',
    });
}

/** Appends the entries that the journal lacks, and acknowledges those that it already holds. */
async function saveEntries(store: UserStore, writer: StoreWriter, entries: JournalEntry[]): Promise<void> {
    if (entries.length === 0) {
        return;
    }
    const { resetAt } = store.getRecord(SYNC_STATE_RECORD);
    const liveEntries = entries.filter((entry) => !isDroppedByReset(entry, resetAt));
    const missingEntries = new Map(liveEntries.map((entry) => [entry.id, entry]));
    const unacknowledgedIds = new Set<string>();
    for (const { id, syncStatus } of await store.readEntries()) {
        const isInPage = missingEntries.delete(id);
        if (isInPage && syncStatus !== 'acknowledged') {
            unacknowledgedIds.add(id);
        }
    }
    if (unacknowledgedIds.size > 0) {
        await writer.updateSyncFields(({ id }) => (unacknowledgedIds.has(id) ? { syncStatus: 'acknowledged' } : null));
    }
    if (missingEntries.size > 0) {
        await writer.appendEntries([...missingEntries.values()]);
    }
}

async function saveSettings(store: UserStore, writer: StoreWriter, page: PulledPage): Promise<void> {
    const local = store.getRecord(SETTINGS_RECORD);
    const merged = mergeSettings(local, page.settings);
    // An equal copy is not saved, because a new settings object re-renders the screens.
    if (JSON.stringify(merged) !== JSON.stringify(local)) {
        await writer.saveRecord(SETTINGS_RECORD, merged);
    }
}
