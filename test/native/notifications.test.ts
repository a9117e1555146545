import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../lib/util/time';
import { nativeNotifications } from '../../platform/native/notifications';
import { TEST_START_TIME } from '../support/testClock';

const REMINDER = { delayMs: HOUR_MS, title: '12 cards due', body: 'Time to review.' };

function registerHandlers(overrides = {}) {
    const handlers = { onTap: jest.fn(), onPermissionResponse: jest.fn(), ...overrides };
    return { ...handlers, unregister: nativeNotifications.registerHandlers(handlers) };
}

function getScheduledRequests() {
    return Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);
}

/** The functions among `names` that were called, in the order of their first calls. */
function getCallOrder(names) {
    const getFirstCall = (name) => jest.mocked(Notifications)[name].mock.invocationCallOrder[0];
    return names.filter(getFirstCall).sort((left, right) => getFirstCall(left) - getFirstCall(right));
}

beforeEach(() => {
    jest.clearAllMocks();
    jest.useFakeTimers({ now: TEST_START_TIME });
});

test.each(['granted', 'denied', 'undetermined'])('the "%s" permission is read without a prompt', async (status) => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce({ status });
    expect(await nativeNotifications.getPermission()).toBe(status);
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('only Android creates a channel, and it does so before the permission prompt', async () => {
    await nativeNotifications.requestPermission();
    const androidOrder = ['setNotificationChannelAsync', 'requestPermissionsAsync'];
    expect(getCallOrder(androidOrder)).toEqual(Platform.OS === 'android' ? androidOrder : ['requestPermissionsAsync']);
});

test('an answer to the permission prompt is reported', async () => {
    const { onPermissionResponse } = registerHandlers();
    await nativeNotifications.requestPermission();
    expect(onPermissionResponse).toHaveBeenCalledTimes(1);
});

test('the system settings open through Linking', async () => {
    await nativeNotifications.openSystemSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('pending notifications are cancelled before new ones are scheduled', async () => {
    await nativeNotifications.replaceSchedule([REMINDER]);
    const expected = ['cancelAllScheduledNotificationsAsync', 'scheduleNotificationAsync'];
    expect(getCallOrder(expected)).toEqual(expected);
});

test('each notification gets a date trigger on the reminders channel', async () => {
    await nativeNotifications.replaceSchedule([REMINDER, { ...REMINDER, delayMs: DAY_MS }]);
    const expected = [HOUR_MS, DAY_MS].map((delayMs) => ({
        content: { title: REMINDER.title, body: REMINDER.body, sound: true },
        trigger: { type: 'date', date: TEST_START_TIME + delayMs, channelId: 'reminders' },
    }));
    expect(getScheduledRequests()).toEqual(expected);
});

test('an imminent notification stays in the future after rounding down to the second', async () => {
    await nativeNotifications.replaceSchedule([{ ...REMINDER, delayMs: 5 }]);
    expect(getScheduledRequests()[0].trigger.date).toBeGreaterThan(TEST_START_TIME + SECOND_MS);
});

test.each([true, false])('the foreground handler follows shouldShowInForeground = %s', async (isShown) => {
    registerHandlers({ shouldShowInForeground: () => isShown });
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
    expect(await handleNotification()).toEqual({
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
    });
});

test('a tap is reported while the app is running', () => {
    const { onTap } = registerHandlers();
    const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    listener({ notification: {} });
    expect(onTap).toHaveBeenCalledTimes(1);
});

test('the tap that launched the app is reported and then cleared', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: {} });
    const { onTap } = registerHandlers();
    expect(onTap).toHaveBeenCalledTimes(1);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('unregistering removes the tap listener', () => {
    registerHandlers().unregister();
    const [{ value: subscription }] = Notifications.addNotificationResponseReceivedListener.mock.results;
    expect(subscription.remove).toHaveBeenCalledTimes(1);
});
