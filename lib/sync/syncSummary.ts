import { formatTimestamp } from '../format/dates';
import { formatCount } from '../format/numbers';
import { MINUTE_MS } from '../util/time';
import type { OutboxCounts } from './outbox';
import { MAX_CLOCK_ERROR_MS } from './protocol/limits';
import type { SyncActivity } from './syncScheduler';
import type { SyncState } from './syncState';

export type SyncPhase = 'running' | 'synced' | 'pending' | 'sign-in-required';

/** `counts` is null until the journal is read, and "synced" is not claimed before then. */
export function getSyncPhase(
    { isRunning, failure }: SyncActivity,
    { lastSyncedAt }: SyncState,
    counts: OutboxCounts | null,
): SyncPhase {
    if (failure === 'unauthorized') {
        return 'sign-in-required';
    }
    if (isRunning || counts === null) {
        return 'running';
    }
    return failure !== null || lastSyncedAt === null || counts.pending > 0 ? 'pending' : 'synced';
}

export function describeSyncDetail({ lastSyncedAt }: SyncState, counts: OutboxCounts | null): string {
    const lastSync = lastSyncedAt === null ? 'Not synced yet' : `Last synced ${formatTimestamp(lastSyncedAt)}`;
    return counts?.pending ? `${formatCount(counts.pending, 'change')} waiting to upload\n${lastSync}` : lastSync;
}

export function listSyncWarnings({ clockOffsetMs }: SyncState, counts: OutboxCounts | null): string[] {
    const warnings: string[] = [];
    if (Math.abs(clockOffsetMs) > MAX_CLOCK_ERROR_MS) {
        const error = `more than ${MAX_CLOCK_ERROR_MS / MINUTE_MS} minutes ${clockOffsetMs > 0 ? 'slow' : 'fast'}`;
        warnings.push(`This device's clock is ${error}. Set it automatically, so that cards come due on time.`);
    }
    if (counts?.rejected) {
        warnings.push(`${formatCount(counts.rejected, 'change')} could not be uploaded and will stay on this device.`);
    }
    return warnings;
}
