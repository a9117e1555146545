import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore, StorageLock } from '../../lib/storage/keyValueStore';

export const nativeStorage: KeyValueStore = AsyncStorage;

/** A phone runs one instance of the app. */
export const nativeStorageLock: StorageLock = { acquire: () => Promise.resolve() };
