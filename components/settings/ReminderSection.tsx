import type { ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useEditableSettings } from '../../hooks/useEditableSettings';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import type { SettingsChanges } from '../../lib/settings/settings';
import { Banner } from '../ui/Banner';
import { ReminderGroup } from './ReminderGroup';

const BROWSER_FOOTNOTE = 'In a browser, reminders appear only while Saltdeck is open in a tab.';
const DENIED_MESSAGE = 'Notifications are turned off for Saltdeck, so reminders cannot appear.';

export function ReminderSection(): ReactElement {
    const { deliversWhileClosed, openSystemSettings } = useServices().notifications;
    const [settings, editSettings] = useEditableSettings();
    const [permission, requestPermission] = useNotificationPermission();

    function handleChange(changes: SettingsChanges): void {
        editSettings(changes);
        if (changes.reminderEnabled) {
            void requestPermission();
        }
    }

    return (
        <>
            <ReminderGroup
                settings={settings}
                footnote={deliversWhileClosed ? undefined : BROWSER_FOOTNOTE}
                onChange={handleChange}
            />
            {permission === 'denied' && (
                <Banner
                    tone={settings.reminderEnabled ? 'caution' : 'info'}
                    message={
                        openSystemSettings
                            ? DENIED_MESSAGE
                            : `${DENIED_MESSAGE} Allow them in your browser’s site settings, then reload.`
                    }
                    action={openSystemSettings && { label: 'Open system settings', onPress: openSystemSettings }}
                />
            )}
            {permission === 'undetermined' && settings.reminderEnabled && (
                <Banner
                    tone="caution"
                    message="Reminders need your permission on this device."
                    action={{ label: 'Allow notifications', onPress: requestPermission }}
                />
            )}
        </>
    );
}
