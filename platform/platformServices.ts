import { Platform } from 'react-native';
import type { Services } from '../lib/services';
import { createBrowserServices } from './browser/services';
import { createBrowserSyncServices } from './browser/sync';
import { createNativeServices } from './native/services';
import { createNativeSyncServices } from './native/sync';

/** The real adapters of this platform. Without `syncUrl`, there is no sync. */
export function createPlatformServices(syncUrl: string | undefined): Services {
    return Platform.OS === 'web'
        ? { ...createBrowserServices(), sync: syncUrl ? createBrowserSyncServices(syncUrl) : undefined }
        : { ...createNativeServices(), sync: syncUrl ? createNativeSyncServices(syncUrl) : undefined };
}
