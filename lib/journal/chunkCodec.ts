import type { Grade } from '../scheduling/grade';
import type { JournalEntry, JournalEvent, ReviewLog, ReviewMode, SyncStatus } from './entries';

/** The fields that most logs of a chunk have in common, stored once. */
type SharedFields = [
    mode: ReviewMode,
    deviceId: string,
    desiredRetention: number,
    utcOffsetMinutes: number,
    syncStatus: SyncStatus,
];

type LogRow = [
    id: string,
    cardId: string,
    grade: Grade,
    msSincePreviousLog: number,
    msFromReviewedToAdded: number,
    elapsedDays: number,
    scheduledDays: number,
    durationMs: number,
    sharedFieldsIndex: number,
];

export interface EncodedChunk {
    sharedFields: SharedFields[];
    rows: (LogRow | JournalEvent)[];
}

const internedCardIds = new Map<string, string>();

export function encodeChunk(entries: readonly JournalEntry[]): EncodedChunk {
    const sharedFields: SharedFields[] = [];
    let previousReviewedAt = 0;
    const rows = entries.map((entry): LogRow | JournalEvent => {
        if (entry.kind === 'event') {
            return entry;
        }
        const msSincePreviousLog = entry.reviewedAt - previousReviewedAt;
        previousReviewedAt = entry.reviewedAt;
        return [
            entry.id,
            entry.cardId,
            entry.grade,
            msSincePreviousLog,
            entry.addedAt - entry.reviewedAt,
            entry.elapsedDays,
            entry.scheduledDays,
            entry.durationMs,
            internSharedFields(sharedFields, entry),
        ];
    });
    return { sharedFields, rows };
}

export function decodeChunk({ sharedFields, rows }: EncodedChunk): JournalEntry[] {
    let reviewedAt = 0;
    return rows.map((row): JournalEntry => {
        if (!Array.isArray(row)) {
            return row;
        }
        const [id, cardId, grade, msSincePreviousLog, msToAdded, elapsedDays, scheduledDays, durationMs, index] = row;
        const [mode, deviceId, desiredRetention, utcOffsetMinutes, syncStatus] = sharedFields[index];
        reviewedAt += msSincePreviousLog;
        return {
            kind: 'review',
            id,
            addedAt: reviewedAt + msToAdded,
            syncStatus,
            cardId: internCardId(cardId),
            mode,
            grade,
            reviewedAt,
            elapsedDays,
            scheduledDays,
            deviceId,
            desiredRetention,
            utcOffsetMinutes,
            durationMs,
        };
    });
}

/** One string per card rather than per log saves memory, and makes a scan by card id fast. */
function internCardId(cardId: string): string {
    const interned = internedCardIds.get(cardId) ?? cardId;
    internedCardIds.set(interned, interned);
    return interned;
}

/** Returns the index of the log's shared fields in `table`, appending them when absent. */
function internSharedFields(table: SharedFields[], log: ReviewLog): number {
    const fields: SharedFields = [log.mode, log.deviceId, log.desiredRetention, log.utcOffsetMinutes, log.syncStatus];
    const index = table.findIndex((candidate) => candidate.every((value, column) => value === fields[column]));
    return index >= 0 ? index : table.push(fields) - 1;
}
