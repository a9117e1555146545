import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';
import { useUserStore } from '../contexts/UserStoreContext';
import type { RestorePreview } from '../lib/backup/backupActions';
import { BackupError } from '../lib/backup/backupError';
import type { ProgressListener } from '../lib/backup/backupFormat';
import { describeProblem } from '../lib/backup/describeProblem';

export type BackupTask = 'export' | 'read' | 'restore';

export type BackupTaskState =
    { task: BackupTask; status: 'running'; ratio: number } | { task: BackupTask; status: 'failed'; message: string };

export interface BackupControls {
    /** Null when nothing is running and nothing has failed. */
    taskState: BackupTaskState | null;
    preview: RestorePreview | null;
    exportBackup(): Promise<void>;
    chooseFile(): Promise<void>;
    confirmRestore(includeSettings: boolean): Promise<void>;
    closePreview(): void;
}

const FAILURE_MESSAGES: Record<BackupTask, string> = {
    export: 'The backup could not be exported. Free up some storage and try again.',
    read: 'The file could not be opened. Try again.',
    restore: 'The restore did not finish. Free up some storage and restore again to add the rest.',
};

export function useBackup(): BackupControls {
    const { files } = useServices();
    const store = useUserStore();
    const navigation = useNavigation();
    const showToast = useToast();
    const [taskState, setTaskState] = useState<BackupTaskState | null>(null);
    const [preview, setPreview] = useState<RestorePreview | null>(null);

    /** The task counts as running from its first `onProgress` call. */
    async function runTask(task: BackupTask, work: (onProgress: ProgressListener) => Promise<void>): Promise<void> {
        try {
            await work((ratio) => setTaskState({ task, status: 'running', ratio }));
            setTaskState(null);
        } catch (error) {
            const message = error instanceof BackupError ? describeProblem(error.problem) : FAILURE_MESSAGES[task];
            setTaskState({ task, status: 'failed', message });
            // A task continues after the user has left the screen.
            if (!navigation.isFocused()) {
                showToast(message);
            }
        }
    }

    return {
        taskState,
        preview,
        exportBackup: () =>
            runTask('export', async (onProgress) => {
                onProgress(0);
                const { shareBackup } = await import('../lib/zodModules');
                await shareBackup(store, files, onProgress);
            }),
        chooseFile: () =>
            runTask('read', async (onProgress) => {
                // A browser opens the picker only during a tap, so nothing is awaited before it.
                const file = await files.pickFile();
                if (file) {
                    onProgress(0);
                    const { previewRestore } = await import('../lib/zodModules');
                    setPreview(await previewRestore(store, file, onProgress));
                }
            }),
        confirmRestore: (includeSettings) =>
            runTask('restore', async (onProgress) => {
                onProgress(0);
                await preview?.applyBackup({ includeSettings, onProgress });
                setPreview(null);
                showToast('Backup restored.');
            }),
        closePreview: () => {
            setPreview(null);
            setTaskState(null);
        },
    };
}
