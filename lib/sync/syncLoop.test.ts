import { describe, expect, test } from 'vitest';
import { gradeCard } from '../../test/support/testStore';
import { throwUnreachable } from '../../test/sync/memoryBackend';
import { createSignedInDevices, createTestDevice, syncInOrder } from '../../test/sync/testDevice';
import { getSortedIds } from '../../test/sync/wireFixtures';
import { createEvent } from '../journal/actions';
import { quarantineValue } from '../journal/quarantine';
import { EASY } from '../scheduling/grade';
import { updateSettings } from '../settings/settings';
import { yieldToEventLoop } from '../util/async';
import { createRange } from '../util/collections';
import { HOUR_MS, MINUTE_MS } from '../util/time';
import { countOutbox, readEntriesWithStatus } from './outbox';
import { MAX_BODY_BYTES, MAX_ENTRIES_PER_CALL, MAX_PAYLOAD_BYTES } from './protocol/limits';
import { SYNC_STATE_RECORD } from './syncState';

function appendEntries({ store }, entries) {
    return store.runWrite((writer) => writer.appendEntries(entries));
}

function createEvents({ store }, count, payload = {}) {
    return createRange(count).map(() => createEvent(store, 'note', payload));
}

function failCall(backend, hookName, stepIndex) {
    let callIndex = 0;
    backend[hookName] = () => callIndex++ === stepIndex && throwUnreachable();
}

describe('merging', () => {
    test('offline reviews on two devices, five cards in common, merge to the same progress', async () => {
        const { phone, tablet } = await createSignedInDevices();
        const logs = [...(await phone.gradeCards(20)), ...(await tablet.gradeCards(15, 15))];
        await syncInOrder(tablet, phone, tablet);
        expect(await phone.readEntryIds()).toEqual(getSortedIds(logs));
        expect(await tablet.readEntryIds()).toEqual(getSortedIds(logs));
        expect(tablet.store.getProgress()).toEqual(phone.store.getProgress());
    });

    test("a new tablet adds its reviews and keeps the account's exam date", async () => {
        const { backend, phone } = await createSignedInDevices();
        await phone.gradeCards(500);
        await updateSettings(phone.store, { examDate: '2027-06-01' });
        await phone.sync();
        const newTablet = await createTestDevice(backend);
        await newTablet.gradeCards(3);
        await updateSettings(newTablet.store, { onboarded: true, examDate: null, newPerDay: 10 });
        await newTablet.signIn();
        await phone.sync();
        expect(await phone.readEntryIds()).toHaveLength(503);
        expect(await newTablet.readEntryIds()).toHaveLength(503);
        expect([phone.getSettings().examDate, newTablet.getSettings().examDate]).toEqual(['2027-06-01', '2027-06-01']);
    });

    test('a fresh device gets the same due dates after the desired retention has changed', async () => {
        const { backend, phone } = await createSignedInDevices();
        await gradeCard(phone.store, 'card-a', EASY);
        const { due } = phone.store.getProgress().cardStates.get('card-a');
        await updateSettings(phone.store, { desiredRetention: 0.8 });
        await phone.sync();
        const freshDevice = await createTestDevice(backend);
        await freshDevice.signIn();
        expect(freshDevice.getSettings().desiredRetention).toBe(0.8);
        expect(freshDevice.store.getProgress().cardStates.get('card-a').due).toBe(due);
    });

    test('a later edit of one setting keeps a synced edit of another', async () => {
        const { backend, phone, tablet } = await createSignedInDevices();
        await updateSettings(phone.store, { examDate: '2027-06-01' });
        backend.clock.advanceBy(MINUTE_MS);
        await updateSettings(tablet.store, { newPerDay: 5 });
        await syncInOrder(phone, tablet, phone);
        expect(phone.getSettings()).toMatchObject({ examDate: '2027-06-01', newPerDay: 5, pendingFields: [] });
    });

    test('an idle sync is one pull, and leaves progress and settings untouched', async () => {
        const { backend, phone } = await createSignedInDevices();
        await phone.gradeCards(3);
        await phone.sync();
        const [progress, settings] = [phone.store.getProgress(), phone.getSettings()];
        backend.calls = [];
        await phone.sync();
        expect(backend.calls).toEqual(['pullLogs']);
        expect(phone.store.getProgress()).toBe(progress);
        expect(phone.getSettings()).toBe(settings);
    });
});

describe('interruptions', () => {
    test.each([
        ['a lost request', ({ backend }, stepIndex) => failCall(backend, 'beforeCall', stepIndex)],
        ['a lost reply', ({ backend }, stepIndex) => failCall(backend, 'afterCall', stepIndex)],
        ['a kill', ({ phone }, stepIndex) => phone.killAfterWrites(stepIndex)],
    ])('after %s at any step, a retry leaves exactly 50 reviews everywhere', async (_name, injectFault) => {
        let wasInterrupted = true;
        let stepIndex = 0;
        for (; wasInterrupted; stepIndex++) {
            const { backend, phone, tablet } = await createSignedInDevices({ pageSize: 10 });
            const expectedIds = getSortedIds([...(await tablet.gradeCards(25)), ...(await phone.gradeCards(25))]);
            await tablet.sync();
            injectFault({ backend, phone }, stepIndex);
            wasInterrupted = (await phone.sync()) !== null;

            backend.beforeCall = backend.afterCall = () => {};
            await phone.restart();
            await syncInOrder(phone, tablet);
            expect(await phone.readEntryIds()).toEqual(expectedIds);
            expect(await tablet.readEntryIds()).toEqual(expectedIds);
            expect(getSortedIds(backend.accounts[0].rows)).toEqual(expectedIds);
        }
        expect(stepIndex).toBeGreaterThan(5);
    });

    test('when one of several concurrent pushes is lost, only its entries stay in the outbox', async () => {
        const { backend, phone } = await createSignedInDevices();
        const events = createEvents(phone, 2 * MAX_ENTRIES_PER_CALL);
        await appendEntries(phone, events);
        failCall(backend, 'beforeCall', 2);
        expect(await phone.sync()).toBe('unreachable');
        const outbox = await readEntriesWithStatus(phone.store, 'pending');
        expect(getSortedIds([...outbox, ...backend.accounts[0].rows])).toEqual(getSortedIds(events));
    });

    test('a server restored from a backup gets its lost entries back', async () => {
        const { backend, phone, tablet } = await createSignedInDevices();
        const serverBackup = structuredClone(backend.accounts);
        const logs = await phone.gradeCards(5);
        await phone.sync();
        backend.accounts = serverBackup;
        await syncInOrder(phone, tablet);
        expect(await tablet.readEntryIds()).toEqual(getSortedIds(logs));
    });

    test('a device gets a quarantined chunk back from the server', async () => {
        const { phone } = await createSignedInDevices();
        const logs = await phone.gradeCards(5);
        await phone.sync();
        await quarantineValue(phone.storage, 'journal/0');
        await phone.restart();
        await phone.sync();
        expect(await phone.readEntryIds()).toEqual(getSortedIds(logs));
    });

    test('a reply that waited while the app was suspended does not move the clock offset', async () => {
        const { backend, phone } = await createSignedInDevices();
        backend.afterCall = () => backend.clock.advanceBy(HOUR_MS);
        expect(await phone.sync()).toBe('unreachable');
        expect(phone.store.getRecord(SYNC_STATE_RECORD).clockOffsetMs).toBe(0);
    });
});

describe('limits', () => {
    test.each([
        ['is too big for the server', { payload: { text: 'x'.repeat(MAX_PAYLOAD_BYTES) } }],
        ['is too big for a request', { payload: { text: 'x'.repeat(MAX_BODY_BYTES) } }],
        ['has an invalid time', { at: Number.MAX_SAFE_INTEGER }],
    ])('an entry that %s stays local, blocks nothing and is not sent again', async (_name, overrides) => {
        const { backend, phone, tablet } = await createSignedInDevices();
        await appendEntries(phone, [{ ...createEvent(phone.store, 'note', {}), ...overrides }]);
        const logs = await phone.gradeCards(2);
        await syncInOrder(phone, tablet);
        backend.calls = [];
        await phone.sync();
        expect(await tablet.readEntryIds()).toEqual(getSortedIds(logs));
        expect(await countOutbox(phone.store)).toEqual({ pending: 0, rejected: 1 });
        expect(backend.calls).toEqual(['pullLogs']);
    });

    test('a pulled entry that this version cannot read blocks nothing', async () => {
        const { backend, phone, tablet } = await createSignedInDevices();
        const [, readableLog] = await phone.gradeCards(2);
        await phone.sync();
        const [row] = backend.accounts[0].rows;
        row.body = row.body.replace('"flash"', '"future-mode"');
        expect(await tablet.sync()).toBeNull();
        expect(await tablet.readEntryIds()).toEqual([readableLog.id]);
    });

    test('an outbox of several megabytes of non-ASCII text is split by its size in bytes', async () => {
        const { phone, tablet } = await createSignedInDevices();
        const events = createEvents(phone, 80, { text: '€'.repeat(10_000) });
        await appendEntries(phone, events);
        await syncInOrder(phone, tablet);
        expect(await tablet.readEntryIds()).toEqual(getSortedIds(events));
    });

    test('a download of several pages reports its progress', async () => {
        const { phone, tablet } = await createSignedInDevices();
        await appendEntries(phone, createEvents(phone, 2.5 * MAX_ENTRIES_PER_CALL));
        await phone.sync();
        const ratios = [];
        tablet.client.activity.subscribe(() => ratios.push(tablet.client.activity.getState().progressRatio));
        await tablet.sync();
        expect(ratios).toEqual([null, 0.4, 0.8, 1, null]);
    });

    test('a download that fails while a page is being saved reports no progress afterwards', async () => {
        const { backend, phone, tablet } = await createSignedInDevices();
        await appendEntries(phone, createEvents(phone, 2.5 * MAX_ENTRIES_PER_CALL));
        await phone.sync();
        failCall(backend, 'beforeCall', 2);

        await tablet.sync();
        await tablet.store.runWrite(() => yieldToEventLoop());
        expect(tablet.client.activity.getState()).toMatchObject({ failure: 'unreachable', progressRatio: null });
    });
});
