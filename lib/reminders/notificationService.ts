export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** Local notifications only: the app never asks for a push token. */
export interface NotificationService {
    requestPermission(): Promise<PermissionStatus>;
}
