import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppState, Linking } from 'react-native';
import { launchApp, pressButton } from './support/launchApp';

async function openSettings(options = {}) {
    await launchApp(options);
    fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
    await screen.findByRole('heading', { name: 'Settings' });
}

function setPermission(status) {
    Notifications.getPermissionsAsync.mockResolvedValue({ status });
}

function emitAppState(state) {
    const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
    return act(async () => listeners.forEach(([, listener]) => listener(state)));
}

beforeEach(() => {
    jest.clearAllMocks();
    setPermission('granted');
});

test('the permission banner links to the system settings', async () => {
    setPermission('denied');
    await openSettings({ settings: { reminderEnabled: true } });
    await pressButton('Open system settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('returning with the permission granted removes the banner and schedules reminders', async () => {
    setPermission('denied');
    await openSettings({ reviewCount: 50, settings: { reminderEnabled: true } });
    await screen.findByRole('button', { name: 'Open system settings' });
    setPermission('granted');
    await emitAppState('active');
    expect(screen.queryByRole('button', { name: 'Open system settings' })).toBeNull();
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalled();
});

test('turning the reminder on asks for permission', async () => {
    await openSettings();
    fireEvent.press(screen.getByRole('switch', { name: /^Daily reminder/ }));
    await waitFor(() => expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1));
});

test('the Paywall of a build without a store adapter says so and offers no purchase', async () => {
    await openSettings();
    await pressButton(/^Unlock all domains/);
    await screen.findByRole('heading', { name: 'Unlock Saltdeck' });
    expect(screen.getByText('Purchases are not available in this build.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();
});
