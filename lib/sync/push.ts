import type { JournalEntry, SyncStatus } from '../journal/entries';
import { SETTINGS_RECORD } from '../settings/settings';
import { readEntriesWithStatus } from './outbox';
import { countJsonBytes, MAX_BATCH_BYTES, MAX_ENTRIES_PER_CALL } from './protocol/limits';
import { parseResponse } from './protocol/parseResponse';
import { encodeSettings, pushResponseSchema, type PushRequest, type PushResponse } from './protocol/syncMessages';
import { encodeTimestamp } from './protocol/timestamp';
import { encodeEvent, encodeLog } from './protocol/wireEntries';
import type { PulledPage } from './pull';
import { areLocalSettingsLater } from './settingsMerge';
import type { ReportProgress } from './syncProgress';
import { runSyncWrite, throwIfCancelled, type SyncRun } from './syncRun';
import { SYNC_STATE_RECORD } from './syncState';

/** Sends whatever the server lacked at `lastPage`. Returns false when there was nothing to send. */
export async function pushChanges(
    run: SyncRun,
    lastPage: PulledPage,
    reportProgress: ReportProgress,
): Promise<boolean> {
    const { store } = run;
    const outbox = await readEntriesWithStatus(store, 'pending');
    // Read after the outbox: an entry restored after a reset must not reach the server before that reset.
    const { resetAt } = store.getRecord(SYNC_STATE_RECORD);
    const settings = store.getRecord(SETTINGS_RECORD);
    const hasLaterReset = resetAt !== null && resetAt !== lastPage.resetAt;
    const hasLaterSettings = areLocalSettingsLater(settings, lastPage.settings);

    if (hasLaterReset) {
        await sendPush(run, { logs: [], resetAt: encodeTimestamp(resetAt) });
    }
    for (let offset = 0; offset < outbox.length;) {
        const entryCount = await pushBatch(run, outbox.slice(offset, offset + MAX_ENTRIES_PER_CALL));
        reportProgress(entryCount);
        offset += entryCount;
    }
    // Last and alone, so that settings that the server refuses hold back no review.
    if (hasLaterSettings) {
        await sendPush(run, { logs: [], settings: encodeSettings(settings) });
    }
    return hasLaterReset || outbox.length > 0 || hasLaterSettings;
}

/** Sends the longest prefix of `candidates` that fits in one request. Returns how many entries left the outbox. */
async function pushBatch(run: SyncRun, candidates: JournalEntry[]): Promise<number> {
    const { logs, events } = encodeEntriesThatFit(candidates);
    const entries = candidates.slice(0, logs.length + events.length);
    if (entries.length === 0) {
        // No request can carry this entry, so the server could never reject it itself.
        await saveStatuses(run, new Map([[candidates[0].id, 'rejected']]));
        return 1;
    }
    const { rejected } = await sendPush(run, { logs, events });
    const rejectedIds = new Set(rejected.map(({ id }) => id));
    await saveStatuses(run, new Map(entries.map(({ id }) => [id, rejectedIds.has(id) ? 'rejected' : 'acknowledged'])));
    return entries.length;
}

function encodeEntriesThatFit(candidates: JournalEntry[]): { logs: object[]; events: object[] } {
    const wireEntries: Record<JournalEntry['kind'], object[]> = { review: [], event: [] };
    let byteCount = 0;
    for (const entry of candidates) {
        const wireEntry = entry.kind === 'review' ? encodeLog(entry) : encodeEvent(entry);
        byteCount += countJsonBytes(wireEntry) + ','.length;
        if (byteCount > MAX_BATCH_BYTES) {
            break;
        }
        wireEntries[entry.kind].push(wireEntry);
    }
    return { logs: wireEntries.review, events: wireEntries.event };
}

async function sendPush(run: SyncRun, request: PushRequest): Promise<PushResponse> {
    throwIfCancelled(run);
    return parseResponse(pushResponseSchema, await run.service.pushLogs(run.token, request, run.signal));
}

function saveStatuses(run: SyncRun, statusesById: ReadonlyMap<string, SyncStatus>): Promise<void> {
    return runSyncWrite(run, (writer) =>
        writer.updateSyncFields(({ id }) => {
            const syncStatus = statusesById.get(id);
            return syncStatus ? { syncStatus } : null;
        }),
    );
}
