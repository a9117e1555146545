import { deepStrictEqual } from 'node:assert';
import { expect, test } from 'vitest';
import { replayJournal } from '../../../lib/journal/replay';
import { yieldToEventLoop } from '../../../lib/util/async';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../lib/util/time';
import { getSortedIds } from '../wireFixtures';
import { STEPS } from './steps';
import { convergeDevices, createWorld, pickByWeight } from './world';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 200);
const STEP_COUNT = 80;

/** Longer than the error that latency leaves in a clock offset, so the true order of two steps is unambiguous. */
const STEP_INTERVALS_MS = [MINUTE_MS, MINUTE_MS, 20 * MINUTE_MS, 5 * HOUR_MS, 2 * DAY_MS];

test(
    `three devices converge on the reference model under faults, for ${SEED_COUNT} seeds`,
    { timeout: 0 },
    async () => {
        for (let seed = FIRST_SEED; seed < FIRST_SEED + SEED_COUNT; seed++) {
            await runSimulation(seed).catch((cause) => {
                throw new Error(`Failed with SYNC_FIRST_SEED=${seed}`, { cause });
            });
            await yieldToEventLoop();
        }
    },
);

async function runSimulation(seed) {
    const world = await createWorld(seed);
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
        const device = world.pickItem(world.devices);
        await pickByWeight(world, STEPS).run(world, device);
        await expectNothingLostOrResurrected(world, device);
        world.backend.clock.advanceBy(world.pickItem(STEP_INTERVALS_MS));
    }
    await convergeDevices(world, world.devices);
    for (const device of world.devices) {
        await expectDeviceToMatchModel(world, device);
        await device.restart();
        await expectDeviceToMatchModel(world, device);
    }
}

async function expectNothingLostOrResurrected({ model }, device) {
    const storedIds = await device.readEntryIds();
    const lostIds = [...model.getRequiredIds(device)].filter((id) => !storedIds.includes(id));
    const resurrectedIds = storedIds.filter((id) => model.getForbiddenIds(device).has(id));
    deepStrictEqual({ lostIds, resurrectedIds }, { lostIds: [], resurrectedIds: [] });
}

async function expectDeviceToMatchModel({ model, backend }, device) {
    const [account] = backend.accounts;
    const expectedEntries = model.getAccountEntries();
    expect(getSortedIds(account.rows)).toEqual(getSortedIds(expectedEntries));
    expect(await device.readEntryIds()).toEqual(getSortedIds(expectedEntries));
    expect(device.store.getProgress()).toEqual(replayJournal(expectedEntries));
    expect(device.getSettings()).toMatchObject(account.settings);
    expect(device.getSettings()).toMatchObject(model.getLatestSettingsEdit());
}
