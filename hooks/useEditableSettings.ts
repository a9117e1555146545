import { startTransition, useOptimistic } from 'react';
import { SETTINGS_RECORD, type Settings, type SettingsChanges } from '../lib/settings/settings';
import { useRecord } from './useRecord';
import { useSaveSettings } from './useSave';

/**
 * The settings including the edits that are still being saved, so that a quick second tap builds on the first.
 * An edit whose save fails is reverted.
 */
export function useEditableSettings(): [Settings, (changes: SettingsChanges) => void] {
    const saveSettings = useSaveSettings();
    const [settings, showChanges] = useOptimistic(useRecord(SETTINGS_RECORD), (current, changes: SettingsChanges) => ({
        ...current,
        ...changes,
    }));

    function editSettings(changes: SettingsChanges): void {
        startTransition(async () => {
            showChanges(changes);
            await saveSettings(changes);
        });
    }

    return [settings, editSettings];
}
