import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, DeviceEventEmitter } from 'react-native';
import { createNativeServices } from '../../../platform/native/services';
import { startApp } from '../../../start';
import { createMemoryStorage } from '../../support/memoryStorage';
import { createSeededValues } from '../../support/seedStore';
import { openTestStore } from '../../support/testStore';

/** Runs `register`, which must call `startApp`, and renders the root component that it registers. */
export async function renderRegisteredApp(register) {
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
    await register();
    const App = registerComponent.mock.lastCall[1]();
    render(<App />);
}

/** Starts the app on its native services, with the data of `createSeededValues(options)`, and waits for Home. */
export async function launchApp({ services = {}, ...options } = {}) {
    await AsyncStorage.clear();
    await AsyncStorage.multiSet([...(await createSeededValues({ now: Date.now(), ...options }))]);
    await renderRegisteredApp(() => startApp({ ...createNativeServices(), ...services }));
    await screen.findByRole('heading', { name: 'Today' });
}

export async function pressButton(name) {
    fireEvent.press(await screen.findByRole('button', { name }));
}

export function pressHardwareBack() {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Opens a copy of what the app has saved. */
export async function readSavedStore() {
    const values = new Map(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    return (await openTestStore({ storage: createMemoryStorage(values) })).store;
}
