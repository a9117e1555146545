import { randomUUID } from 'node:crypto';
import { createStoreLoader } from '../../lib/journal/storeLoader';
import { SETTINGS_RECORD } from '../../lib/settings/settings';
import { createSyncClient } from '../../lib/sync/syncClient';
import { createMemoryStorage, throwStorageFailure } from '../support/memoryStorage';
import { gradeCard } from '../support/testStore';
import { createMemoryBackend } from './memoryBackend';
import { getSortedIds, TEST_EMAIL } from './wireFixtures';

const TOKEN_KEY = 'token';

/** The app's real store and sync client, on memory storage. Its clock is the backend's plus `clockErrorMs`. */
export async function createTestDevice(backend, { clockErrorMs = 0, createId = randomUUID } = {}) {
    const values = new Map();
    const clock = {
        now: () => backend.clock.now() + device.clockErrorMs,
        getUtcOffsetMinutes: () => device.utcOffsetMinutes,
        subscribe: () => () => {},
    };

    const device: any = {
        clockErrorMs,
        utcOffsetMinutes: 0,
        /** Starts the app again from what it has saved. */
        restart: async () => {
            await device.stop();
            const storage = createMemoryStorage(values);
            const store = await loadStore({ storage, clock, createId });
            const tokenStore = {
                readToken: () => storage.getItem(TOKEN_KEY),
                saveToken: (token) => storage.setItem(TOKEN_KEY, token),
                deleteToken: () => storage.removeItem(TOKEN_KEY),
            };
            const client = createSyncClient({ store, service: backend.service, tokenStore });
            Object.assign(device, { storage, store, tokenStore, client, wasKilled: false });
        },
        stop: async () => {
            if (device.client) {
                device.killAfterWrites(0);
                await device.client.cancelSync();
            }
        },
        /** Every write after the next `writeCount` fails, until `restart`. */
        killAfterWrites: (writeCount) => {
            let remainingCount = writeCount;
            device.storage.beforeWrite = () => {
                if (remainingCount-- <= 0) {
                    device.wasKilled = true;
                    throwStorageFailure();
                }
            };
        },
        requestGrant: async (email = TEST_EMAIL) => {
            await device.client.requestCode(email);
            return device.client.verifyCode(email, backend.getLatestCode(email));
        },
        signIn: async (email = TEST_EMAIL) => {
            await device.client.signIn(await device.requestGrant(email));
            await device.sync();
        },
        /** Resolves with the failure, or null. */
        sync: async () => {
            await device.client.requestSync();
            return device.client.activity.getState().failure;
        },
        /** Grades `count` distinct cards and returns the logs. */
        gradeCards: async (count, firstCardIndex = 0) => {
            const logs = [];
            for (let index = firstCardIndex; index < firstCardIndex + count; index++) {
                backend.clock.advanceBy(1000);
                logs.push(await gradeCard(device.store, `card-${index}`, 1 + (index % 4)));
            }
            return logs;
        },
        readEntryIds: async () => getSortedIds(await device.store.readEntries()),
        getSettings: () => device.store.getRecord(SETTINGS_RECORD),
    };
    await device.restart();
    return device;
}

function loadStore(dependencies) {
    const loader = createStoreLoader({ ...dependencies, storageLock: { acquire: async () => {} } });
    return new Promise((resolve, reject) => {
        loader.subscribe(() => {
            const status = loader.getState();
            if (status.name === 'ready') {
                resolve(status.store);
            } else if (status.name === 'failed') {
                reject(status.error);
            }
        });
    });
}

/** Two devices that are signed in to one account on the stand-in. */
export async function createSignedInDevices(backendOptions = {}) {
    const backend = createMemoryBackend(backendOptions);
    const phone = await createTestDevice(backend);
    const tablet = await createTestDevice(backend);
    await phone.signIn();
    await tablet.signIn();
    return { backend, phone, tablet };
}

export async function syncInOrder(...devices) {
    for (const device of devices) {
        await device.sync();
    }
}
