import { createElement } from 'react';
import { Platform } from 'react-native';
import { createBrowserServices } from '../platform/browser/services';
import { createNativeServices } from '../platform/native/services';
import { startApp } from '../start';
import { createAdjustableClock } from './adjustableClock';
import { DevPanel } from './DevPanel';
import { devState } from './devState';
import { createLocalPurchaseService } from './localPurchaseService';

const services = Platform.OS === 'web' ? createBrowserServices() : createNativeServices();

startApp(
    { ...services, clock: createAdjustableClock(services.clock), purchases: createLocalPurchaseService(devState) },
    createElement(DevPanel),
);
