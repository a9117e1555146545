import type { JournalEntry } from '../journal/entries';
import { mapSlices } from '../util/slices';
import { REQUEST_TIMEOUT_MS } from './protocol/limits';
import { parseResponse } from './protocol/parseResponse';
import { pullResponseSchema, type ParsedPullResponse } from './protocol/syncMessages';
import { eventSchema, logSchema } from './protocol/wireEntries';
import { SyncError } from './syncError';
import { throwIfCancelled, type SyncRun } from './syncRun';

const DECODE_SLICE_LENGTH = 1000;
const MAX_ROUND_TRIP_MS = 2 * REQUEST_TIMEOUT_MS;

export interface PulledPage extends Omit<ParsedPullResponse, 'logs' | 'events'> {
    entries: JournalEntry[];
    clockOffsetMs: number;
}

/** Fetches and validates the page after `cursor`. It saves nothing. */
export async function fetchPage(run: SyncRun, cursor: string | null): Promise<PulledPage> {
    const { store, service, token, signal } = run;
    throwIfCancelled(run);
    const sentAt = store.clock.now();
    const response = await service.pullLogs(token, cursor, signal);
    const receivedAt = store.clock.now();
    if (Math.abs(receivedAt - sentAt) > MAX_ROUND_TRIP_MS) {
        // The app was suspended or its clock was set during the request, so the offset would be wrong.
        throw new SyncError('unreachable', `The pull took ${receivedAt - sentAt} ms on the device's clock`);
    }
    const { logs, events, ...page } = parseResponse(pullResponseSchema, response);
    const logSlices = await mapSlices(logs, DECODE_SLICE_LENGTH, (slice) => slice.flatMap(decodeLog));
    return {
        ...page,
        entries: [...logSlices.flat(), ...events.flatMap(decodeEvent)],
        clockOffsetMs: Math.round(page.serverTime - (sentAt + receivedAt) / 2),
    };
}

/** An entry that this version cannot read is skipped. The checksum then differs, so a later version pulls it again. */
function decodeLog(input: unknown): JournalEntry[] {
    const { data } = logSchema.safeParse(input);
    return data ? [{ kind: 'review', syncStatus: 'acknowledged', ...data }] : [];
}

function decodeEvent(input: unknown): JournalEntry[] {
    const { data } = eventSchema.safeParse(input);
    return data ? [{ kind: 'event', syncStatus: 'acknowledged', ...data }] : [];
}
