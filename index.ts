import { Platform } from 'react-native';
import { createBrowserServices } from './platform/browser/services';
import { createNativeServices } from './platform/native/services';
import { startApp } from './start';

startApp(Platform.OS === 'web' ? createBrowserServices() : createNativeServices());
