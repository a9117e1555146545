import { createElement } from 'react';
import { Platform } from 'react-native';
import { createBrowserServices } from '../platform/browser/services';
import { createBrowserSyncServices } from '../platform/browser/sync';
import { createNativeServices } from '../platform/native/services';
import { createNativeSyncServices } from '../platform/native/sync';
import { startApp } from '../start';
import { createAdjustableClock } from './adjustableClock';
import { DevPanel } from './DevPanel';
import { devState } from './devState';
import { createLocalPurchaseService } from './localPurchaseService';

const services = Platform.OS === 'web' ? createBrowserServices() : createNativeServices();
const createSyncServices = Platform.OS === 'web' ? createBrowserSyncServices : createNativeSyncServices;

// `npm run dev` sets the variable. Browser tests put their own server's address in the dev state.
const { syncUrl } = { syncUrl: process.env.EXPO_PUBLIC_SYNC_URL, ...devState.getState() };

startApp(
    {
        ...services,
        clock: createAdjustableClock(services.clock),
        purchases: createLocalPurchaseService(devState),
        sync: syncUrl ? createSyncServices(syncUrl) : undefined,
    },
    createElement(DevPanel),
);
