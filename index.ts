import { Platform } from 'react-native';
import { isSecureServerUrl } from './lib/sync/httpSyncService';
import { createBrowserServices } from './platform/browser/services';
import { createBrowserSyncServices } from './platform/browser/sync';
import { createNativeServices } from './platform/native/services';
import { createNativeSyncServices } from './platform/native/sync';
import { startApp } from './start';

const services = Platform.OS === 'web' ? createBrowserServices() : createNativeServices();
const createSyncServices = Platform.OS === 'web' ? createBrowserSyncServices : createNativeSyncServices;
const syncUrl = process.env.EXPO_PUBLIC_SYNC_URL ?? '';

startApp({ ...services, sync: isSecureServerUrl(syncUrl) ? createSyncServices(syncUrl) : undefined });
