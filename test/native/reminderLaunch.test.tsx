import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { createSeededValues } from '../support/seedStore';
import { renderRegisteredApp } from './support/launchApp';

test('a reminder tap that launches the app opens Study', async () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: {} });
    await AsyncStorage.multiSet([...(await createSeededValues({ now: Date.now() }))]);
    await renderRegisteredApp(() => import('../../index'));
    expect(await screen.findByRole('button', { name: 'Show answer' })).toBeOnTheScreen();
});
