import { createElement } from 'react';
import { createPlatformServices } from '../platform/platformServices';
import { startApp } from '../start';
import { createAdjustableClock } from './adjustableClock';
import { DevPanel } from './DevPanel';
import { devState } from './devState';
import { createLocalPurchaseService } from './localPurchaseService';

const syncUrl = devState.getState().syncUrl ?? process.env.EXPO_PUBLIC_SYNC_URL;
const services = createPlatformServices(syncUrl);

startApp(
    {
        ...services,
        clock: createAdjustableClock(services.clock),
        purchases: createLocalPurchaseService(devState),
    },
    createElement(DevPanel),
);
