import { isSecureServerUrl } from './lib/sync/httpSyncService';
import { createPlatformServices } from './platform/platformServices';
import { startApp } from './start';

const syncUrl = process.env.EXPO_PUBLIC_SYNC_URL ?? '';

startApp(createPlatformServices(isSecureServerUrl(syncUrl) ? syncUrl : undefined));
