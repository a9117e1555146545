import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { createObservable } from '../lib/util/observable';
import { DEV_STATE_KEY } from './devStateKey';
import type { LocalStoreState } from './localPurchaseService';

interface DevState extends LocalStoreState {
    clockOffsetMs: number;
    /** Browser tests set this to their own server's address. It overrides the one that `npm run dev` sets. */
    syncUrl?: string;
}

/** Apart from the app's data, so that a purchase outlives a reinstall and Restore can be tried. */
const devStorage = Platform.OS === 'web' ? globalThis.localStorage : SecureStore;

export const devState = createObservable<DevState>({
    clockOffsetMs: 0,
    storeBehavior: 'succeed',
    isOwned: false,
    ...JSON.parse(devStorage.getItem(DEV_STATE_KEY) ?? '{}'),
});

devState.subscribe(() => devStorage.setItem(DEV_STATE_KEY, JSON.stringify(devState.getState())));
