import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationService } from '../../lib/reminders/notificationService';

const CHANNEL_ID = 'reminders';

export const nativeNotifications: NotificationService = {
    requestPermission: async () => {
        // Android 13 shows the permission prompt only after a channel exists.
        if (Platform.OS === 'android') {
            await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
                name: 'Study reminders',
                importance: Notifications.AndroidImportance.DEFAULT,
            });
        }
        return (await Notifications.requestPermissionsAsync()).status;
    },
};
