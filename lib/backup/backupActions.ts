import type { FileService, PickedFile } from '../files/fileService';
import type { UserStore } from '../journal/userStore';
import type { SyncedSettings } from '../settings/settings';
import type { ProgressListener } from './backupFormat';
import { createBackupFile } from './exportBackup';
import { readBackupFile } from './readBackup';
import { compareBackup, restoreBackup, type RestoreOptions } from './restoreBackup';

/** A valid backup, with counts of what it would add to this device. */
export interface RestorePreview {
    exportedAt: number;
    reviewCount: number;
    eventCount: number;
    reportCount: number;
    settings: SyncedSettings;
    /** The settings that differ from this device's. */
    settingsFields: (keyof SyncedSettings)[];
    applyBackup(options: RestoreOptions): Promise<void>;
}

export async function shareBackup(store: UserStore, files: FileService, onProgress: ProgressListener): Promise<void> {
    await files.shareFile(await createBackupFile(store, onProgress));
}

export async function previewRestore(
    store: UserStore,
    file: PickedFile,
    onProgress: ProgressListener,
): Promise<RestorePreview> {
    const backup = await readBackupFile(file, onProgress);
    const { logs, events, reports, settingsFields } = await compareBackup(store, backup);
    return {
        exportedAt: backup.exportedAt,
        reviewCount: logs.length,
        eventCount: events.length,
        reportCount: reports.length,
        settings: backup.settings,
        settingsFields,
        applyBackup: (options) => restoreBackup(store, backup, options),
    };
}
