import { expect, test } from 'vitest';
import { resetProgress } from '../../lib/journal/reset';
import { updateSettings } from '../../lib/settings/settings';
import { computeAddedAt } from '../../lib/sync/syncState';
import { DAY_MS, MINUTE_MS } from '../../lib/util/time';
import { throwUnreachable } from './memoryBackend';
import { createSignedInDevices, createTestDevice, syncInOrder } from './testDevice';
import { getSortedIds } from './wireFixtures';

async function createSyncedHistory(reviewCount = 5) {
    const { backend, phone, tablet } = await createSignedInDevices();
    await updateSettings(phone.store, { onboarded: true, examDate: '2027-06-01' });
    const logs = await phone.gradeCards(reviewCount);
    await syncInOrder(phone, tablet);
    backend.clock.advanceBy(MINUTE_MS);
    return { backend, phone, tablet, logs };
}

test('a signed-in reset clears the progress and synced settings of every device', async () => {
    const { phone, tablet } = await createSyncedHistory();
    await tablet.gradeCards(2);
    await phone.client.resetAllDevices();
    await syncInOrder(phone, tablet, phone);
    expect([await phone.readEntryIds(), await tablet.readEntryIds()]).toEqual([[], []]);
    expect(phone.getSettings()).toMatchObject({ examDate: null, onboarded: false, syncEnabled: true });
    expect(tablet.getSettings().examDate).toBeNull();
});

test('an offline reset keeps the reviews that another device made after it', async () => {
    const { backend, phone, tablet } = await createSyncedHistory();
    backend.beforeCall = throwUnreachable;
    await phone.client.resetAllDevices();
    await phone.sync();
    backend.beforeCall = () => {};
    const laterLogs = await tablet.gradeCards(2);
    await syncInOrder(tablet, phone, tablet);
    expect(await tablet.readEntryIds()).toEqual(getSortedIds(laterLogs));
});

test('a reset on a clock that has just been set ahead keeps later reviews of another device', async () => {
    const { phone, tablet } = await createSyncedHistory();
    phone.clockErrorMs = 30 * DAY_MS;
    await phone.client.resetAllDevices();
    await phone.sync();
    const laterLogs = await tablet.gradeCards(2);
    await tablet.sync();
    expect(await tablet.readEntryIds()).toEqual(getSortedIds(laterLogs));
});

test('reviews made after a reset survive on a clock that has just been set back', async () => {
    const { phone, tablet } = await createSyncedHistory();
    await phone.client.resetAllDevices();
    await phone.sync();
    tablet.clockErrorMs = -30 * DAY_MS;
    const laterLogs = await tablet.gradeCards(2);
    await syncInOrder(tablet, phone);
    expect(await phone.readEntryIds()).toEqual(getSortedIds(laterLogs));
});

test("reviews from before a device's first sign-in survive the account's earlier reset", async () => {
    const { backend, phone } = await createSyncedHistory();
    const newDevice = await createTestDevice(backend);
    const logs = await newDevice.gradeCards(2);
    await phone.client.resetAllDevices();
    await phone.sync();
    await newDevice.signIn();
    await phone.sync();
    expect(await phone.readEntryIds()).toEqual(getSortedIds(logs));
});

test('a backup restored after a reset stays through the next sync on every device', async () => {
    const { phone, tablet, logs } = await createSyncedHistory();
    await resetProgress(phone.store);
    const restoredLogs = logs.slice(0, 3).map((log) => ({ ...log, addedAt: computeAddedAt(phone.store) }));
    await phone.store.runWrite((writer) => writer.appendEntries(restoredLogs));
    await syncInOrder(phone, tablet);
    expect(await phone.readEntryIds()).toEqual(getSortedIds(restoredLogs));
    expect(await tablet.readEntryIds()).toEqual(getSortedIds(restoredLogs));
});

test('a signed-out reset leaves the account untouched', async () => {
    const { phone, logs } = await createSyncedHistory();
    await phone.client.signOut();
    await resetProgress(phone.store);
    expect(await phone.readEntryIds()).toEqual([]);
    await phone.signIn();
    expect(await phone.readEntryIds()).toEqual(getSortedIds(logs));
    expect(phone.getSettings().examDate).toBe('2027-06-01');
});

test('the next start finishes a reset that was killed after any of its writes', async () => {
    let wasKilled = true;
    let killCount = 0;
    for (let writeCount = 1; wasKilled; writeCount++) {
        const { phone, tablet } = await createSyncedHistory(300);
        phone.killAfterWrites(writeCount);
        await resetProgress(phone.store).catch(() => {});
        wasKilled = phone.wasKilled;
        killCount += wasKilled ? 1 : 0;
        await phone.restart();
        expect(phone.store.getProgress().cardStates.size).toBe(0);
        expect(phone.getSettings().onboarded).toBe(false);
        await syncInOrder(phone, tablet);
        expect([await phone.readEntryIds(), await tablet.readEntryIds()]).toEqual([[], []]);
    }
    expect(killCount).toBeGreaterThan(0);
});
