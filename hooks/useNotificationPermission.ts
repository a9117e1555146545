import { startTransition, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../contexts/ServicesContext';
import type { PermissionStatus } from '../lib/reminders/notificationService';

/** The permission, null until it is known, and a function that shows the system's prompt. */
export function useNotificationPermission(): [PermissionStatus | null, () => Promise<void>] {
    const { notifications } = useServices();
    const [permission, setPermission] = useState<PermissionStatus | null>(null);
    useEffect(() => {
        async function refreshPermission(): Promise<void> {
            const status = await notifications.getPermission();
            // A transition, so that it does not delay the screen's first paint.
            startTransition(() => setPermission(status));
        }

        void refreshPermission();
        // The user changes the permission in the system settings, outside the app.
        const subscription = AppState.addEventListener('change', refreshPermission);
        return () => subscription.remove();
    }, [notifications]);
    return [permission, () => notifications.requestPermission().then(setPermission)];
}
