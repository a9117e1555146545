import type { JournalEntry } from '../journal/entries';
import { SETTINGS_RECORD } from '../settings/settings';
import { waitForAll } from '../util/async';
import { createRange } from '../util/collections';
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

/** The server stores one batch while the device prepares or acknowledges the others. */
const CONCURRENT_PUSH_COUNT = 4;

/** About 350 kB of logs, which a slow mobile link uploads within the request timeout. */
const MAX_BATCH_LENGTH = MAX_ENTRIES_PER_CALL / 2;

interface Batch {
    ids: string[];
    /** Null for a single entry that is too large for any request. The device rejects it itself. */
    request: PushRequest | null;
}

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
    if (outbox.length > 0) {
        await pushOutbox(run, outbox, reportProgress);
    }
    // Last and alone, so that settings that the server refuses hold back no review.
    if (hasLaterSettings) {
        await sendPush(run, { logs: [], settings: encodeSettings(settings) });
    }
    return hasLaterReset || outbox.length > 0 || hasLaterSettings;
}

async function pushOutbox(run: SyncRun, outbox: JournalEntry[], reportProgress: ReportProgress): Promise<void> {
    let offset = 0;

    async function pushNextBatch(): Promise<void> {
        const batch = createBatch(outbox.slice(offset, offset + MAX_BATCH_LENGTH));
        offset += batch.ids.length;
        await pushBatch(run, batch);
        reportProgress(batch.ids.length);
    }

    async function pushRemainingBatches(): Promise<void> {
        while (offset < outbox.length) {
            await pushNextBatch();
        }
    }

    // The first batch goes alone, so each attempt makes progress on a link that is too slow for several at once.
    await pushNextBatch();
    const workers = createRange(CONCURRENT_PUSH_COUNT).map(pushRemainingBatches);
    // A failure is thrown only when every worker has ended, so that no push outlives its sync.
    await waitForAll(workers);
}

/** Takes the longest prefix of `candidates` that fits in one request, and at least one entry. */
function createBatch(candidates: JournalEntry[]): Batch {
    const wireEntries: Record<JournalEntry['kind'], object[]> = { review: [], event: [] };
    const ids: string[] = [];
    let byteCount = 0;
    for (const entry of candidates) {
        const wireEntry = entry.kind === 'review' ? encodeLog(entry) : encodeEvent(entry);
        byteCount += countJsonBytes(wireEntry) + ','.length;
        if (byteCount > MAX_BATCH_BYTES) {
            break;
        }
        wireEntries[entry.kind].push(wireEntry);
        ids.push(entry.id);
    }
    if (ids.length === 0) {
        return { ids: [candidates[0].id], request: null };
    }
    return { ids, request: { logs: wireEntries.review, events: wireEntries.event } };
}

async function pushBatch(run: SyncRun, { ids, request }: Batch): Promise<void> {
    const rejectedIds = new Set(request ? (await sendPush(run, request)).rejected.map(({ id }) => id) : ids);
    const batchIds = new Set(ids);
    await runSyncWrite(run, (writer) =>
        writer.updateSyncFields(({ id }) =>
            batchIds.has(id) ? { syncStatus: rejectedIds.has(id) ? 'rejected' : 'acknowledged' } : null,
        ),
    );
}

async function sendPush(run: SyncRun, request: PushRequest): Promise<PushResponse> {
    throwIfCancelled(run);
    return parseResponse(pushResponseSchema, await run.service.pushLogs(run.token, request, run.signal));
}
