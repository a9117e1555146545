import { z } from 'zod';
import { NEW_PER_DAY_RANGE, type SyncedSettings } from '../../settings/settings';
import { MAX_ENTRIES_PER_CALL } from './limits';
import { encodeTimestamp, timestampSchema } from './timestamp';
import { retentionSchema } from './wireEntries';

/** Below the maximum timestamp, so that `resetAt + 1` is always a valid `addedAt`. */
const MAX_RESET_AT = Date.parse('9000-01-01T00:00:00Z');

export interface VersionedSettings extends SyncedSettings {
    updatedAt: number;
}

/** Unknown keys are stripped, and with them the device's own `syncEnabled` and `onboarded`. */
export const settingsSchema = z.object({
    newPerDay: z.int().min(NEW_PER_DAY_RANGE.minimum).max(NEW_PER_DAY_RANGE.maximum),
    desiredRetention: retentionSchema,
    reminderEnabled: z.boolean(),
    reminderTime: z.iso.time({ precision: -1 }),
    examDate: z.iso.date().nullable(),
    updatedAt: timestampSchema,
}) satisfies z.ZodType<VersionedSettings>;

/** The receiver validates each entry separately, so that an invalid one never fails the message. */
const entryListSchema = z.array(z.unknown());

export const pushRequestSchema = z
    .object({
        logs: entryListSchema,
        events: entryListSchema.default([]),
        settings: settingsSchema.nullable().default(null),
        resetAt: timestampSchema.pipe(z.number().max(MAX_RESET_AT)).nullable().default(null),
    })
    .refine(({ logs, events }) => logs.length + events.length <= MAX_ENTRIES_PER_CALL, {
        error: `Too big: expected at most ${MAX_ENTRIES_PER_CALL} logs and events`,
    });

export const pushResponseSchema = z.object({
    rejected: z.array(z.object({ id: z.string().nullable(), reason: z.string() })),
});

/** An absent or empty `since` pulls from the start. */
export const pullQuerySchema = z.object({
    since: z.preprocess((since) => since || undefined, timestampSchema.optional()).optional(),
});

export const pullResponseSchema = z.object({
    logs: entryListSchema,
    events: entryListSchema,
    settings: settingsSchema.nullable(),
    resetAt: timestampSchema.nullable(),
    nextSince: z.iso.datetime(),
    hasMore: z.boolean(),
    /** `checksum` and `entryCount` cover the whole account, not the page. */
    checksum: z.uint32(),
    entryCount: z.int().min(0),
    serverTime: timestampSchema,
});

export type WireSettings = z.input<typeof settingsSchema>;
export type PushRequest = z.input<typeof pushRequestSchema>;
export type PushResponse = z.output<typeof pushResponseSchema>;
export type PullResponse = z.input<typeof pullResponseSchema>;
export type ParsedPullResponse = z.output<typeof pullResponseSchema>;

export function encodeSettings(settings: VersionedSettings): WireSettings {
    const { newPerDay, desiredRetention, reminderEnabled, reminderTime, examDate } = settings;
    const updatedAt = encodeTimestamp(settings.updatedAt);
    return { newPerDay, desiredRetention, reminderEnabled, reminderTime, examDate, updatedAt };
}
