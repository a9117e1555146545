import { createSeededUuid } from '../../../dev/seededUuid';
import { SyncError } from '../../../lib/sync/syncError';
import { getSignedInAccount, SYNC_STATE_RECORD } from '../../../lib/sync/syncState';
import { sumBy } from '../../../lib/util/math';
import { createSeededRandom } from '../../../lib/util/random';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../lib/util/time';
import { flushWrites } from '../../support/testStore';
import { createMemoryBackend, throwUnreachable } from '../memoryBackend';
import { createTestDevice } from '../testDevice';
import { createReferenceModel } from './referenceModel';
import { USER_ACTIONS } from './userActions';

const DEVICE_COUNT = 3;
const CLOCK_ERRORS_MS = [0, 0, 2 * MINUTE_MS, -4 * MINUTE_MS, 9 * HOUR_MS, -3 * DAY_MS, 400 * DAY_MS];
const MAX_LATENCY_MS = 1500;

/** One round delivers every reset, the second re-sends what they removed from the server, the third spreads that. */
const CONVERGENCE_ROUNDS = 3;

/** A server, three devices and the reference model. Every choice comes from `seed`. */
export async function createWorld(seed) {
    const random = createSeededRandom(seed);
    const pickItem = (items) => items[Math.floor(random() * items.length)];
    const backend = createMemoryBackend({ pageSize: pickItem([2, 7, 2000]) });
    const devices = [];
    while (devices.length < DEVICE_COUNT) {
        const options = { clockErrorMs: pickItem(CLOCK_ERRORS_MS), createId: () => createSeededUuid(random) };
        devices.push(await createTestDevice(backend, options));
    }
    const model = createReferenceModel(devices);
    return { random, pickItem, backend, devices, model, backupFiles: [], serverBackups: [] };
}

export function pickByWeight({ random }, choices) {
    let remainingWeight = random() * sumBy(choices, (choice) => choice.weight);
    return choices.find((choice) => (remainingWeight -= choice.weight) < 0);
}

/** Runs `task` under lost requests, lost replies, concurrent activity and kills. A killed device starts again. */
export async function runWithFaults(world, device, task) {
    const { backend, random, pickItem } = world;
    const lossProbability = pickItem([0, 0, 0.1, 0.3]);
    let isInterleaving = false;

    async function injectCallFaults(callName) {
        backend.clock.advanceBy(Math.round(random() * MAX_LATENCY_MS));
        if (callName.endsWith('Logs') && !isInterleaving && random() < 0.1) {
            isInterleaving = true;
            await runConcurrentActivity(world, device).finally(() => (isInterleaving = false));
        }
        if (random() < lossProbability) {
            throwUnreachable();
        }
    }

    backend.beforeCall = backend.afterCall = injectCallFaults;
    const willBeKilled = random() < 0.25;
    if (willBeKilled) {
        device.killAfterWrites(Math.floor(random() * pickItem([3, 8, 25])));
    }
    try {
        await task();
    } catch (error) {
        if (!device.wasKilled && !(error instanceof SyncError)) {
            throw error;
        }
    }
    backend.beforeCall = backend.afterCall = () => {};
    if (willBeKilled) {
        await device.restart();
    }
    updateMembership(world, device);
}

/** Syncs `devices` without faults until they have had time to agree, signing in where needed. */
export async function convergeDevices(world, devices) {
    for (let round = 0; round < CONVERGENCE_ROUNDS; round++) {
        for (const device of devices) {
            await signInAndSync(device);
            updateMembership(world, device);
        }
    }
}

export async function signInAndSync(device) {
    if (!getSignedInAccount(device.store) || (await device.sync()) === 'unauthorized') {
        await device.signIn();
    }
}

async function runConcurrentActivity(world, device) {
    // The previous page may still be saving, and the model must not take its entries for the user's.
    await flushWrites(device.store);
    if (device.wasKilled) {
        return;
    }
    updateMembership(world, device);
    const otherDevice = world.pickItem(world.devices);
    if (otherDevice !== device && world.model.isMember(otherDevice)) {
        await otherDevice.sync();
    } else {
        await pickByWeight(world, USER_ACTIONS).run(world, device);
    }
}

function updateMembership({ backend, model }, device) {
    const { ownerId } = device.store.getRecord(SYNC_STATE_RECORD);
    if (ownerId === backend.accounts[0]?.userId && !model.isMember(device)) {
        model.joinAccount(device);
    }
}
