import type { z } from 'zod';
import { pushRequestSchema, type PushResponse, type VersionedSettings } from '../../lib/sync/protocol/syncMessages';
import { encodeEvent, encodeLog, eventSchema, logSchema } from '../../lib/sync/protocol/wireEntries';
import { isDroppedByReset } from '../../lib/sync/syncState';
import { describeIssue, parseRequest } from '../httpError';

/** The specification's ReviewLog has no `addedAt`. */
const pushedLogSchema = logSchema.partial({ addedAt: true });

type PushedLog = z.output<typeof pushedLogSchema>;

export interface ParsedPush extends PushResponse {
    /** Encoded before the user's row is locked, which keeps the lock short. */
    rows: EntryRow[];
    /** Their `addedAt` depends on the account's `resetAt`. */
    logsWithoutAddedAt: PushedLog[];
    settings: VersionedSettings | null;
    resetAt: number | null;
}

export interface EntryRow {
    id: string;
    kind: 'review' | 'event';
    addedAt: number;
    /** The entry's JSON, as a pull returns it. */
    body: string;
}

/** Throws a 400 for an invalid message. An invalid entry is only listed in `rejected`. */
export function parsePush(body: unknown): ParsedPush {
    const request = parseRequest(pushRequestSchema, body);
    const rejected: PushResponse['rejected'] = [];

    function parseEntries<Entry>(schema: z.ZodType<Entry>, inputs: unknown[]): Entry[] {
        return inputs.flatMap((input) => {
            const result = schema.safeParse(input);
            if (result.success) {
                return [result.data];
            }
            rejected.push({ id: getEntryId(input), reason: describeIssue(result.error.issues[0]) });
            return [];
        });
    }

    const logs = parseEntries(pushedLogSchema, request.logs);
    const logRows = logs.flatMap((log) => (log.addedAt === undefined ? [] : [createLogRow(log, log.addedAt)]));
    const eventRows = parseEntries(eventSchema, request.events).map(createEventRow);
    return {
        rows: [...logRows, ...eventRows],
        logsWithoutAddedAt: logs.filter((log) => log.addedAt === undefined),
        settings: request.settings,
        resetAt: request.resetAt,
        rejected,
    };
}

/** Leaves out the entries that `resetAt` drops, so that a late upload cannot undo a reset. */
export function selectRowsToStore(push: ParsedPush, resetAt: number | null, now: number): EntryRow[] {
    const inferredRows = push.logsWithoutAddedAt.map((log) =>
        createLogRow(log, inferAddedAt(log.reviewedAt, resetAt, now)),
    );
    return [...push.rows, ...inferredRows].filter((row) => !isDroppedByReset(row, resetAt));
}

/** The later `updatedAt` wins, and `stored` wins a tie. */
export function selectLatestSettings(
    stored: VersionedSettings | null,
    pushed: VersionedSettings | null,
): VersionedSettings | null {
    return pushed && (!stored || pushed.updatedAt > stored.updatedAt) ? pushed : stored;
}

function createLogRow(log: PushedLog, addedAt: number): EntryRow {
    return { id: log.id, kind: 'review', addedAt, body: JSON.stringify(encodeLog({ ...log, addedAt })) };
}

function createEventRow(event: z.output<typeof eventSchema>): EntryRow {
    return { id: event.id, kind: 'event', addedAt: event.addedAt, body: JSON.stringify(encodeEvent(event)) };
}

function inferAddedAt(reviewedAt: number, resetAt: number | null, now: number): number {
    return resetAt !== null && resetAt >= now ? resetAt + 1 : Math.min(reviewedAt, now);
}

function getEntryId(input: unknown): string | null {
    return input instanceof Object && 'id' in input && typeof input.id === 'string' ? input.id : null;
}
