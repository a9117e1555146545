import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type {
    NotificationHandlers,
    NotificationService,
    ScheduledNotification,
} from '../../lib/reminders/notificationService';
import { SECOND_MS } from '../../lib/util/time';

const CHANNEL_ID = 'reminders';

/** iOS rounds a trigger's date down to the second, and rejects one that is then in the past. */
const MIN_DELAY_MS = 2 * SECOND_MS;

let registeredHandlers: NotificationHandlers | null = null;

export const nativeNotifications: NotificationService = {
    deliversWhileClosed: true,
    openSystemSettings: () => openSettings(),
    getPermission: async () => (await Notifications.getPermissionsAsync()).status,
    requestPermission: async () => {
        // Android 13 shows the permission prompt only after a channel exists.
        await ensureChannel();
        const { status } = await Notifications.requestPermissionsAsync();
        registeredHandlers?.onPermissionResponse();
        return status;
    },
    replaceSchedule: async (notifications) => {
        await ensureChannel();
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Promise.all(notifications.map(scheduleNotification));
    },
    registerHandlers: (handlers) => {
        function handleTap(): void {
            // Cleared, so that registering again does not repeat the tap.
            Notifications.clearLastNotificationResponse();
            handlers.onTap();
        }

        registeredHandlers = handlers;
        Notifications.setNotificationHandler({
            handleNotification: async () => createForegroundBehavior(handlers.shouldShowInForeground()),
        });
        const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
        if (Notifications.getLastNotificationResponse()) {
            handleTap();
        }
        return () => {
            subscription.remove();
            Notifications.setNotificationHandler(null);
            registeredHandlers = null;
        };
    },
};

async function ensureChannel(): Promise<void> {
    if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
            name: 'Study reminders',
            importance: Notifications.AndroidImportance.DEFAULT,
        });
    }
}

function scheduleNotification({ delayMs, title, body }: ScheduledNotification): Promise<string> {
    return Notifications.scheduleNotificationAsync({
        content: { title, body, sound: true },
        trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: Date.now() + Math.max(delayMs, MIN_DELAY_MS),
            channelId: CHANNEL_ID,
        },
    });
}

function createForegroundBehavior(isShown: boolean): Notifications.NotificationBehavior {
    return { shouldShowBanner: isShown, shouldShowList: isShown, shouldPlaySound: isShown, shouldSetBadge: false };
}
