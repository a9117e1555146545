import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';
import { createNativeSyncServices } from '../../platform/native/sync';
import { createTestClock } from '../support/testClock';
import { createMemoryBackend } from '../sync/memoryBackend';
import { createTestDevice } from '../sync/testDevice';
import { TEST_EMAIL } from '../sync/wireFixtures';
import { launchApp, readSavedStore } from './support/launchApp';

const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
    getItemAsync: async (key) => mockKeychain.get(key) ?? null,
    setItemAsync: async (key, value) => void mockKeychain.set(key, value),
    deleteItemAsync: async (key) => void mockKeychain.delete(key),
}));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: () => {} }) }));

let backend;
let sync;

beforeEach(() => {
    mockKeychain.clear();
    backend = createMemoryBackend({ clock: createTestClock(Date.now()) });
    sync = { ...createNativeSyncServices('http://localhost'), service: backend.service };
});

async function launchAndSignIn() {
    await launchApp({ services: { sync } });
    await act(async () => router.navigate('/sign-in'));
    await fireEventAsync.changeText(await screen.findByLabelText('Email address'), TEST_EMAIL);
    await fireEventAsync.press(screen.getByRole('button', { name: 'Send code' }));
    await fireEventAsync.changeText(await screen.findByLabelText('8-digit code'), backend.getLatestCode(TEST_EMAIL));
    await fireEventAsync.press(screen.getByRole('button', { name: 'Sign in' }));
    await screen.findByText('Up to date');
}

test('a fresh install drops the token that the keychain kept', async () => {
    await sync.tokenStore.saveToken('token-from-an-earlier-install');
    await launchApp({ services: { sync } });
    await waitFor(() => expect(mockKeychain.size).toBe(0));
    expect(backend.calls).toEqual([]);
});

test('signing in keeps the token in the secure store', async () => {
    await launchAndSignIn();
    expect([...mockKeychain.values()]).toEqual(backend.accounts[0].tokens);
});

test("returning to the foreground pulls another device's reviews", async () => {
    const appStateListeners = new Set();
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
        appStateListeners.add(listener);
        return { remove: () => appStateListeners.delete(listener) };
    });
    await launchAndSignIn();
    const tablet = await createTestDevice(backend);
    await tablet.gradeCards(2);
    await tablet.signIn();
    await act(async () => appStateListeners.forEach((listener) => listener('active')));
    await waitFor(async () => expect(await (await readSavedStore()).readEntries()).toHaveLength(2));
});
