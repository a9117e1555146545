import { readEntriesWithStatus } from './outbox';
import type { PulledPage } from './pull';
import type { SyncRun } from './syncRun';

/** Adds `entryCount` pushed or pulled entries to the sync's progress. */
export type ReportProgress = (entryCount: number) => void;

/** Estimates the sync's size once `firstPage` is saved, and reports that page. */
export async function createProgressReporter(run: SyncRun, firstPage: PulledPage): Promise<ReportProgress> {
    const pendingCount = (await readEntriesWithStatus(run.store, 'pending')).length;
    // A pending entry counts twice, because it is pushed and then pulled back.
    const totalCount = firstPage.entries.length + (await countUnpulledEntries(run, firstPage)) + 2 * pendingCount;
    let completedCount = 0;

    function reportProgress(entryCount: number): void {
        completedCount = Math.min(completedCount + entryCount, totalCount);
        run.onProgress(completedCount, totalCount);
    }

    reportProgress(firstPage.entries.length);
    return reportProgress;
}

async function countUnpulledEntries({ store }: SyncRun, page: PulledPage): Promise<number> {
    if (!page.hasMore) {
        return 0;
    }
    return Math.max(0, page.entryCount - (await readEntriesWithStatus(store, 'acknowledged')).length);
}
