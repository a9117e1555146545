import type { TextFile } from '../files/fileService';
import { serializeLocalValue } from '../format/dates';
import { isJournalEvent, isReviewLog, type JournalEntry } from '../journal/entries';
import type { UserStore } from '../journal/userStore';
import { REPORTS_RECORD } from '../reports/reports';
import { SETTINGS_RECORD } from '../settings/settings';
import { encodeTimestamp } from '../sync/protocol/timestamp';
import { encodeEvent, encodeLog } from '../sync/protocol/wireEntries';
import { sumBy } from '../util/math';
import { mapSlices } from '../util/slices';
import { BackupError, MAX_BACKUP_BYTES } from './backupError';
import {
    BACKUP_FORMAT,
    BACKUP_VERSION,
    backupEventSchema,
    backupLogSchema,
    backupSettingsSchema,
    type ProgressListener,
} from './backupFormat';

const SLICE_LENGTH = 1000;

/** The journal, the study settings and the reports as JSON, with one item per line. */
export async function createBackupFile(store: UserStore, onProgress: ProgressListener): Promise<TextFile> {
    const exportedAt = store.clock.now();
    const { eventLines, logLines } = await serializeJournal(await store.readEntries(), onProgress);
    const reportLines = store
        .getRecord(REPORTS_RECORD)
        .map((report) => JSON.stringify({ ...report, createdAt: encodeTimestamp(report.createdAt) }));
    const header = `{
"format": "${BACKUP_FORMAT}",
"version": ${BACKUP_VERSION},
"exportedAt": "${encodeTimestamp(exportedAt)}",
"settings": ${JSON.stringify(backupSettingsSchema.parse(store.getRecord(SETTINGS_RECORD)))},
"reports": [\n${joinLines(reportLines)}\n],
"events": [\n${joinLines(eventLines)}\n],
"logs": [\n`;
    // Joining 30 MB of logs into one string would block input.
    const logParts = logLines
        .filter((lines) => lines !== '')
        .map((lines, index) => (index > 0 ? `,\n${lines}` : lines));
    const textParts = [header, ...logParts, '\n]\n}\n'];
    // The length stands in for the size in bytes, because only report notes hold non-ASCII text.
    if (sumBy(textParts, (part) => part.length) > MAX_BACKUP_BYTES) {
        throw new BackupError({ code: 'export-too-large' });
    }
    const name = `${BACKUP_FORMAT}-${serializeLocalValue('date', new Date(exportedAt))}.json`;
    return { name, mimeType: 'application/json', textParts };
}

/** Each returned string holds the lines of one slice. */
async function serializeJournal(
    entries: readonly JournalEntry[],
    onProgress: ProgressListener,
): Promise<{ eventLines: string[]; logLines: string[] }> {
    let serializedCount = 0;
    const slices = await mapSlices(entries, SLICE_LENGTH, (slice) => {
        serializedCount += slice.length;
        onProgress(serializedCount / entries.length);
        const restorable = slice.filter(isRestorable);
        return {
            events: joinLines(restorable.filter(isJournalEvent).map(serializeEntry)),
            logs: joinLines(restorable.filter(isReviewLog).map(serializeEntry)),
        };
    });
    return { eventLines: slices.map(({ events }) => events), logLines: slices.map(({ logs }) => logs) };
}

/** An entry that the server rejected as invalid would make a restore refuse the whole file. */
function isRestorable(entry: JournalEntry): boolean {
    const schema = isReviewLog(entry) ? backupLogSchema : backupEventSchema;
    return entry.syncStatus !== 'rejected' || schema.safeParse(encodeEntry(entry)).success;
}

function encodeEntry(entry: JournalEntry): object {
    return isReviewLog(entry) ? encodeLog(entry) : encodeEvent(entry);
}

function serializeEntry(entry: JournalEntry): string {
    return JSON.stringify({ ...encodeEntry(entry), addedAt: undefined });
}

function joinLines(lines: readonly string[]): string {
    return lines.filter((line) => line !== '').join(',\n');
}
