import type { z } from 'zod';
import type { PickedFile } from '../files/fileService';
import { mapSlices } from '../util/slices';
import { BackupError, MAX_BACKUP_BYTES } from './backupError';
import {
    BACKUP_FORMAT,
    BACKUP_VERSION,
    backupEventSchema,
    backupLogSchema,
    bodySchema,
    headerSchema,
    type Backup,
    type ProgressListener,
} from './backupFormat';
import { parseJsonInSlices } from './parseJsonInSlices';

const SLICE_LENGTH = 1000;

/** Validates the whole file and writes nothing. Rejects with a BackupError that names the cause. */
export async function readBackupFile(file: PickedFile, onProgress: ProgressListener): Promise<Backup> {
    const json = await parseText(await readText(file), (ratio) => onProgress(ratio / 2));
    if (!headerSchema.pick({ format: true }).safeParse(json).success) {
        throw new BackupError({ code: 'not-a-backup' });
    }
    if (validateValue(headerSchema, json, []).version > BACKUP_VERSION) {
        throw new BackupError({ code: 'newer-version' });
    }
    const body = validateValue(bodySchema, json, []);
    return {
        ...body,
        events: await validateItems(backupEventSchema, body.events, 'events', () => onProgress(0.5)),
        logs: await validateItems(backupLogSchema, body.logs, 'logs', (ratio) => onProgress((1 + ratio) / 2)),
    };
}

async function readText(file: PickedFile): Promise<string> {
    if (file.sizeBytes > MAX_BACKUP_BYTES) {
        throw new BackupError({ code: 'too-large' });
    }
    try {
        // Trimming also removes a byte-order mark.
        return (await file.readText()).trimStart();
    } catch (cause) {
        throw new BackupError({ code: 'unreadable' }, cause);
    }
}

async function parseText(text: string, onProgress: ProgressListener): Promise<unknown> {
    if (!text.includes(`"${BACKUP_FORMAT}"`)) {
        throw new BackupError({ code: text === '' ? 'empty' : 'not-a-backup' });
    }
    try {
        return await parseJsonInSlices(text, onProgress);
    } catch (cause) {
        throw new BackupError({ code: 'malformed-json' }, cause);
    }
}

async function validateItems<Item>(
    schema: z.ZodType<Item>,
    inputs: readonly unknown[],
    listName: string,
    onProgress: ProgressListener,
): Promise<Item[]> {
    const items: Item[] = [];
    await mapSlices(inputs, SLICE_LENGTH, (slice) => {
        for (const input of slice) {
            items.push(validateValue(schema, input, [listName, items.length]));
        }
        onProgress(items.length / inputs.length);
    });
    return items;
}

function validateValue<Value>(schema: z.ZodType<Value>, input: unknown, parentPath: PropertyKey[]): Value {
    const result = schema.safeParse(input);
    if (!result.success) {
        const path = [...parentPath, ...result.error.issues[0].path];
        throw new BackupError({ code: 'invalid-value', path }, result.error);
    }
    return result.data;
}
