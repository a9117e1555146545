import { gradeRandomCard, resetDevice, USER_ACTIONS } from './userActions';
import { convergeDevices, pickByWeight, runWithFaults, signInAndSync } from './world';

export const STEPS = [
    { weight: 45, run: runUserAction },
    { weight: 40, run: syncDevice },
    { weight: 2, run: signOut },
    { weight: 5, run: backUpServer },
    { weight: 3, run: rollBackServer },
    { weight: 0.7, run: resetWhileSignedOut },
    { weight: 0.5, run: deleteAccount },
];

function runUserAction(world, device) {
    return runWithFaults(world, device, () => pickByWeight(world, USER_ACTIONS).run(world, device));
}

function syncDevice(world, device) {
    return runWithFaults(world, device, () => signInAndSync(device));
}

function signOut(world, device) {
    return runWithFaults(world, device, () => device.client.signOut());
}

function backUpServer({ backend, serverBackups }) {
    if (backend.accounts.length > 0) {
        serverBackups.push(structuredClone(backend.accounts));
    }
}

function rollBackServer({ backend, serverBackups, pickItem }) {
    if (serverBackups.length > 0) {
        backend.accounts = structuredClone(pickItem(serverBackups));
    }
}

async function resetWhileSignedOut(world, device) {
    if (!world.model.isMember(device)) {
        return;
    }
    await createCheckpoint(world);
    await device.client.signOut();
    world.model.leaveAccount(device);
    await gradeRandomCard(world, device);
    await runWithFaults(world, device, () => resetDevice(world, device));
}

async function deleteAccount(world, device) {
    if (!world.model.isMember(device)) {
        return;
    }
    await createCheckpoint(world);
    await runWithFaults(world, device, () => device.client.deleteAccount());
    if (world.backend.accounts.length === 0) {
        world.devices.filter(world.model.isMember).forEach(world.model.leaveAccount);
        world.model.clearAccount();
    }
}

/**
 * The two steps that destroy one copy on purpose start from a synced account that is never rolled back past this
 * point. Otherwise they could destroy the last copy of an entry, and the model could not say which.
 */
async function createCheckpoint(world) {
    await convergeDevices(world, world.devices.filter(world.model.isMember));
    world.serverBackups.length = 0;
}
