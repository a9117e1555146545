export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface ScheduledNotification {
    /** Counted from the call that schedules it, so that an adapter needs no Clock. */
    delayMs: number;
    title: string;
    body: string;
}

export interface NotificationHandlers {
    /** Also called for the tap that launched the app. */
    onTap(): void;
    /** Called when a notification fires while the app is on screen. */
    shouldShowInForeground(): boolean;
    /** Called when the user has answered the prompt of `requestPermission`. */
    onPermissionResponse(): void;
}

/** Local notifications only: the app never asks for a push token. */
export interface NotificationService {
    /** False in a browser, where a notification needs the open page. */
    deliversWhileClosed: boolean;
    getPermission(): Promise<PermissionStatus>;
    requestPermission(): Promise<PermissionStatus>;
    /** Absent in a browser, where a page cannot open its site settings. */
    openSystemSettings?(): Promise<void>;
    /** Cancels every pending notification, then schedules `notifications`. */
    replaceSchedule(notifications: readonly ScheduledNotification[]): Promise<void>;
    /** Returns a function that removes the handlers. */
    registerHandlers(handlers: NotificationHandlers): () => void;
}
