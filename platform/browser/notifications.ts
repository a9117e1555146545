import type {
    NotificationHandlers,
    NotificationService,
    PermissionStatus,
} from '../../lib/reminders/notificationService';
import { SECOND_MS } from '../../lib/util/time';

/** Deadlines are polled, because a long timeout pauses during sleep and overflows after 24 days. */
const POLL_INTERVAL_MS = SECOND_MS;

interface PendingNotification {
    fireAt: number;
    title: string;
    body: string;
}

let registeredHandlers: NotificationHandlers | null = null;
let pendingNotifications: PendingNotification[] = [];

export const browserNotifications: NotificationService = {
    deliversWhileClosed: false,
    getPermission: async () => readPermission(),
    requestPermission: async () => {
        if (isSupported()) {
            await Notification.requestPermission();
            registeredHandlers?.onPermissionResponse();
        }
        return readPermission();
    },
    replaceSchedule: async (notifications) => {
        pendingNotifications = notifications.map(({ delayMs, ...text }) => ({ ...text, fireAt: Date.now() + delayMs }));
    },
    registerHandlers: (handlers) => {
        registeredHandlers = handlers;
        const intervalId = setInterval(() => showDueNotification(handlers), POLL_INTERVAL_MS);
        return () => {
            clearInterval(intervalId);
            registeredHandlers = null;
        };
    },
};

/** Safari on iOS has no Notification outside an installed web app. */
function isSupported(): boolean {
    return 'Notification' in window;
}

function readPermission(): PermissionStatus {
    const permission = isSupported() ? Notification.permission : 'denied';
    return permission === 'default' ? 'undetermined' : permission;
}

/** After a long sleep several notifications are due, and only the latest is shown. */
function showDueNotification(handlers: NotificationHandlers): void {
    const now = Date.now();
    const dueNotification = pendingNotifications.findLast(({ fireAt }) => fireAt <= now);
    pendingNotifications = pendingNotifications.filter(({ fireAt }) => fireAt > now);
    if (dueNotification && (document.hidden || handlers.shouldShowInForeground())) {
        const { title, body } = dueNotification;
        const notification = new Notification(title, { body });
        notification.onclick = () => {
            window.focus();
            notification.close();
            handlers.onTap();
        };
    }
}
