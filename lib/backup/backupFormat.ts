import { z } from 'zod';
import { MAX_REPORT_NOTE_LENGTH, REPORT_REASONS, type CardReport } from '../reports/reports';
import type { SyncedSettings } from '../settings/settings';
import { settingsSchema } from '../sync/protocol/syncMessages';
import { timestampSchema } from '../sync/protocol/timestamp';
import { logSchema, nestedEventSchema, nestEventPayload } from '../sync/protocol/wireEntries';

export const BACKUP_FORMAT = 'saltdeck-backup';
export const BACKUP_VERSION = 1;

/** Reports share one stored value, which Android cannot read past 2 MB. */
const MAX_REPORT_COUNT = 2000;

/** Receives the completed share of a task, from 0 to 1. */
export type ProgressListener = (ratio: number) => void;

/** The fields that every version of the format keeps. */
export const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });

/** A file holds no `addedAt`: a restore assigns a new one, so that an earlier reset does not drop the entry. */
export const backupLogSchema = logSchema.omit({ addedAt: true });
export const backupEventSchema = z.preprocess(nestEventPayload, nestedEventSchema.omit({ addedAt: true }));

/** Strips every setting that belongs to the device. */
export const backupSettingsSchema = settingsSchema.omit({ updatedAt: true });

const reportSchema = z.object({
    id: z.guid(),
    cardId: logSchema.shape.cardId,
    reason: z.enum(REPORT_REASONS),
    note: z.string().max(MAX_REPORT_NOTE_LENGTH),
    createdAt: timestampSchema,
    contentVersion: z.int().min(0),
}) satisfies z.ZodType<CardReport>;

/** The items of `events` and `logs` are validated separately, in slices. */
export const bodySchema = z.object({
    exportedAt: timestampSchema,
    settings: backupSettingsSchema,
    reports: z.array(reportSchema).max(MAX_REPORT_COUNT),
    events: z.array(z.unknown()),
    logs: z.array(z.unknown()),
});

export interface Backup {
    exportedAt: number;
    settings: SyncedSettings;
    reports: CardReport[];
    events: z.output<typeof backupEventSchema>[];
    logs: z.output<typeof backupLogSchema>[];
}
