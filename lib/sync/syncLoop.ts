import { waitForAll } from '../util/async';
import { mapSlices } from '../util/slices';
import { readEntriesWithStatus } from './outbox';
import { combineChecksums, computeChecksum } from './protocol/checksum';
import { fetchPage, type PulledPage } from './pull';
import { pushChanges } from './push';
import { savePage } from './savePage';
import { createProgressReporter, type ReportProgress } from './syncProgress';
import { runSyncWrite, type SyncRun } from './syncRun';
import { SYNC_STATE_RECORD } from './syncState';

/** Bounds a sync during which the user keeps grading. The next sync sends the rest. */
const MAX_PUSH_ROUNDS = 5;
const CHECKSUM_SLICE_LENGTH = 5000;

/** Resolves when this device and the server hold the same entries. After a failure, it is safe to run again. */
export async function synchronizeStore(run: SyncRun): Promise<void> {
    const { store } = run;
    const lastPage = await exchangeChanges(run);
    if ((await computeLocalChecksum(run)) !== lastPage.checksum) {
        // One side has lost acknowledged entries: the server was restored, or a local chunk was quarantined.
        await forgetAcknowledgements(run);
        await exchangeChanges(run);
    }
    await runSyncWrite(run, (writer) =>
        writer.saveRecord(SYNC_STATE_RECORD, {
            ...store.getRecord(SYNC_STATE_RECORD),
            lastSyncedAt: store.clock.now(),
        }),
    );
}

/** Pulls, pushes and pulls again until nothing is left to send. Returns the last page. */
async function exchangeChanges(run: SyncRun): Promise<PulledPage> {
    const firstPage = await fetchPage(run, run.store.getRecord(SYNC_STATE_RECORD).cursor);
    await savePage(run, firstPage);
    const reportProgress = await createProgressReporter(run, firstPage);
    let lastPage = firstPage.hasMore ? await pullPagesAfter(run, firstPage, reportProgress) : firstPage;
    for (let round = 0; round < MAX_PUSH_ROUNDS; round++) {
        const hasPushed = await pushChanges(run, lastPage, reportProgress);
        if (!hasPushed) {
            break;
        }
        lastPage = await pullPagesAfter(run, lastPage, reportProgress);
    }
    return lastPage;
}

/** Fetches each page while the one before it is saved. Returns the last page. */
async function pullPagesAfter(
    run: SyncRun,
    savedPage: PulledPage,
    reportProgress: ReportProgress,
): Promise<PulledPage> {
    async function saveAndReport(page: PulledPage): Promise<void> {
        await savePage(run, page);
        reportProgress(page.entries.length);
    }

    let page = await fetchPage(run, savedPage.nextSince);
    while (page.hasMore) {
        // A failure is thrown only when both steps have ended, so that no save outlives its sync.
        const [, nextPage] = await waitForAll([saveAndReport(page), fetchPage(run, page.nextSince)]);
        page = nextPage;
    }
    await saveAndReport(page);
    return page;
}

async function computeLocalChecksum({ store }: SyncRun): Promise<number> {
    const entries = await readEntriesWithStatus(store, 'acknowledged');
    return (await mapSlices(entries, CHECKSUM_SLICE_LENGTH, computeChecksum)).reduce(combineChecksums, 0);
}

/** The pull from the start that follows acknowledges what the server holds, so only the rest is sent again. */
function forgetAcknowledgements(run: SyncRun): Promise<void> {
    return runSyncWrite(run, async (writer) => {
        await writer.saveRecord(SYNC_STATE_RECORD, { ...run.store.getRecord(SYNC_STATE_RECORD), cursor: null });
        await writer.updateSyncFields(({ syncStatus }) =>
            syncStatus === 'acknowledged' ? { syncStatus: 'pending' } : null,
        );
    });
}
