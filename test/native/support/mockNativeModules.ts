import { configure } from '@testing-library/react-native';

// With an empty cache, Jest transforms a screen's modules while a test waits for it.
configure({ asyncUtilTimeout: 180_000 });

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), createURL: (path) => `saltdeck://${path}` }));
jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'DateTimePicker',
    DateTimePickerAndroid: { open: jest.fn() },
}));

// Importing the real module throws under the Android preset, which looks like Expo Go to it.
jest.mock('expo-notifications', () => ({
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(async () => null),
    getPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
    requestPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
    scheduleNotificationAsync: jest.fn(async () => 'notification-id'),
    cancelAllScheduledNotificationsAsync: jest.fn(async () => {}),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

// These two need Metro.
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('../../../routes', () => ({
    routeContext: jest.requireActual('expo-router/testing-library').getMockContext('app'),
}));
