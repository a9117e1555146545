import { z } from 'zod';
import { MAX_REVIEW_DURATION_MS, type JournalEvent, type ReviewLog } from '../../journal/entries';
import { GRADES } from '../../scheduling/grade';
import { DEFAULT_SYNCED_SETTINGS, DESIRED_RETENTION_RANGE } from '../../settings/settings';
import { countJsonBytes, MAX_PAYLOAD_BYTES, MAX_PAYLOAD_DEPTH } from './limits';
import { encodeTimestamp, timestampSchema } from './timestamp';

const MAX_NAME_LENGTH = 128;
const MAX_DAY_COUNT = 100_000;
const MAX_UTC_OFFSET_MINUTES = 18 * 60;

const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
const dayCountSchema = z.number().min(0).max(MAX_DAY_COUNT);

export const retentionSchema = z.number().min(DESIRED_RETENTION_RANGE.minimum).max(DESIRED_RETENTION_RANGE.maximum);

// Depth is checked first and aborts, because JSON.stringify overflows the stack on deep nesting.
const payloadSchema = z
    .record(z.string(), z.unknown())
    .refine((payload) => isWithinDepth(payload, MAX_PAYLOAD_DEPTH), {
        error: `Too deep: expected at most ${MAX_PAYLOAD_DEPTH} levels`,
        abort: true,
    })
    .refine((payload) => countJsonBytes(payload) <= MAX_PAYLOAD_BYTES, {
        error: `Too big: expected at most ${MAX_PAYLOAD_BYTES} bytes`,
    });

export const logSchema = z.object({
    id: z.guid(),
    cardId: nameSchema,
    mode: z.enum(['flash', 'quiz']),
    grade: z.literal(GRADES),
    reviewedAt: timestampSchema,
    elapsedDays: dayCountSchema,
    scheduledDays: dayCountSchema,
    deviceId: nameSchema,
    addedAt: timestampSchema,
    desiredRetention: retentionSchema.default(DEFAULT_SYNCED_SETTINGS.desiredRetention),
    utcOffsetMinutes: z.number().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES).default(0),
    durationMs: z.number().min(0).max(MAX_REVIEW_DURATION_MS).default(0),
});

/** An event as the journal holds it. `type` is open, so that the server and older apps forward newer apps' events. */
export const nestedEventSchema = z.object({
    id: z.guid(),
    type: nameSchema,
    at: timestampSchema,
    addedAt: timestampSchema,
    payload: payloadSchema,
});

/** On the wire, the fields that an event's type needs sit beside the common ones. This moves them into `payload`. */
export function nestEventPayload(wireEvent: unknown): unknown {
    if (typeof wireEvent !== 'object' || wireEvent === null) {
        return wireEvent;
    }
    const { id, type, at, addedAt, ...payload } = wireEvent as WireEvent;
    return { id, type, at, addedAt, payload };
}

export const eventSchema = z.preprocess(nestEventPayload, nestedEventSchema);

export type WireLog = z.input<typeof logSchema>;
export type WireEvent = Omit<z.input<typeof nestedEventSchema>, 'payload'> & JournalEvent['payload'];

export function encodeLog(log: Omit<ReviewLog, 'kind' | 'syncStatus'>): WireLog {
    return {
        id: log.id,
        cardId: log.cardId,
        mode: log.mode,
        grade: log.grade,
        reviewedAt: encodeTimestamp(log.reviewedAt),
        elapsedDays: log.elapsedDays,
        scheduledDays: log.scheduledDays,
        deviceId: log.deviceId,
        addedAt: encodeTimestamp(log.addedAt),
        desiredRetention: log.desiredRetention,
        utcOffsetMinutes: log.utcOffsetMinutes,
        durationMs: log.durationMs,
    };
}

export function encodeEvent({ id, type, at, addedAt, payload }: Omit<JournalEvent, 'kind' | 'syncStatus'>): WireEvent {
    return { id, type, at: encodeTimestamp(at), addedAt: encodeTimestamp(addedAt), ...payload };
}

function isWithinDepth(value: unknown, remainingDepth: number): boolean {
    if (typeof value !== 'object' || value === null) {
        return true;
    }
    return remainingDepth > 0 && Object.values(value).every((child) => isWithinDepth(child, remainingDepth - 1));
}
