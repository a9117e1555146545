import type { NotificationService } from '../../lib/reminders/notificationService';

export const browserNotifications: NotificationService = {
    requestPermission: async () => {
        // Safari on iOS has no Notification outside an installed web app.
        if (!('Notification' in window)) {
            return 'denied';
        }
        const permission = await Notification.requestPermission();
        return permission === 'default' ? 'undetermined' : permission;
    },
};
