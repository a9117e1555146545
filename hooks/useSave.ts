import { useCallback } from 'react';
import { useToast } from '../contexts/ToastContext';
import { useUserStore } from '../contexts/UserStoreContext';
import { updateSettings, type SettingsChanges } from '../lib/settings/settings';

const SAVE_FAILED_MESSAGE = 'That change was not saved. Free up some storage and try again.';

/** Awaits a write and tells the user when it fails. Resolves to whether it was saved. */
export function useSave(): (write: Promise<unknown>) => Promise<boolean> {
    const showToast = useToast();
    return useCallback(
        async (write) => {
            try {
                await write;
                return true;
            } catch {
                showToast(SAVE_FAILED_MESSAGE);
                return false;
            }
        },
        [showToast],
    );
}

export function useSaveSettings(): (changes: SettingsChanges) => Promise<boolean> {
    const store = useUserStore();
    const save = useSave();
    return useCallback((changes) => save(updateSettings(store, changes)), [save, store]);
}
