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

const syncUrl = devState.getState().syncUrl ?? process.env.EXPO_PUBLIC_SYNC_URL;

startApp(
    {
        ...services,
        clock: createAdjustableClock(services.clock),
        purchases: createLocalPurchaseService(devState),
        sync: syncUrl ? createSyncServices(syncUrl) : undefined,
    },
    createElement(DevPanel),
);
