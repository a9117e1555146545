import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { generateSampleHistory } from '../../dev/sampleHistory';
import {
    createPickedFile,
    exportBackupText,
    openPopulatedStore,
    restoreBackupText,
} from '../../test/support/backupFiles';
import { journalArbitrary } from '../../test/support/journalArbitrary';
import { throwStorageFailure } from '../../test/support/memoryStorage';
import { createTestCatalog } from '../../test/support/testCatalog';
import { flushWrites, openTestStore } from '../../test/support/testStore';
import { createSignedInDevices, syncInOrder } from '../../test/sync/testDevice';
import { replayJournal } from '../journal/replay';
import { finishReset, resetProgress } from '../journal/reset';
import { updateRecord } from '../journal/userStore';
import { ENTITLEMENT_RECORD } from '../purchase/entitlement';
import { REPORTS_RECORD } from '../reports/reports';
import { getStudyTime } from '../scheduling/studyDay';
import { SETTINGS_RECORD } from '../settings/settings';
import { SYNC_STATE_RECORD } from '../sync/syncState';
import { DAY_MS } from '../util/time';
import { previewRestore } from './backupActions';

const { store: source } = await openPopulatedStore();
const backupText = await exportBackupText(source);

/** A backup accepts only UUIDs as ids. */
const journalsWithUuids = journalArbitrary.map((entries) =>
    JSON.parse(
        JSON.stringify(entries).replace(/entry-(\d+)/g, (_, id) => `00000000-0000-4000-8000-${id.padStart(12, '0')}`),
    ),
);

async function openStoreWithEntries(entries) {
    const { store } = await openTestStore();
    await store.runWrite((writer) => writer.appendEntries(entries));
    return store;
}

function openStoreWithHistory(reviewCount) {
    const { cards } = createTestCatalog(50);
    const time = getStudyTime(source.clock);
    return openStoreWithEntries(generateSampleHistory({ cards, reviewCount, time, seed: 1 }));
}

describe('previewRestore', () => {
    it('counts only what the device lacks', async () => {
        const store = await openStoreWithEntries((await source.readEntries()).slice(0, 1));
        expect(await previewRestore(store, createPickedFile(backupText), () => {})).toMatchObject({
            reviewCount: 2,
            eventCount: 3,
            reportCount: 1,
            settingsFields: ['newPerDay', 'examDate'],
        });
    });
});

describe('restoreBackup', () => {
    it('brings progress, reports and settings back after a reset', async () => {
        const { store } = await openPopulatedStore();
        const readUserData = () => [store.getProgress(), ...[REPORTS_RECORD, SETTINGS_RECORD].map(store.getRecord)];
        const expected = readUserData();
        const text = await exportBackupText(store);
        await resetProgress(store);
        await restoreBackupText(store, text);
        expect(readUserData()).toEqual(expected);
    });

    it('gives the progress of the union of two overlapping journals', async () => {
        const locations = fc.infiniteStream(fc.constantFrom('device', 'file', 'both'));
        const property = fc.asyncProperty(journalsWithUuids, locations, async (entries, locationStream) => {
            const entryLocations = [...locationStream.take(entries.length)];
            const excludeEntries = (location) => entries.filter((_, index) => entryLocations[index] !== location);
            const store = await openStoreWithEntries(excludeEntries('file'));
            const text = await exportBackupText(await openStoreWithEntries(excludeEntries('device')));
            await restoreBackupText(store, text);
            expect(store.getProgress()).toEqual(replayJournal(entries));
        });
        await fc.assert(property);
    });

    it('writes nothing the second time', async () => {
        const { store, storage } = await openTestStore();
        await restoreBackupText(store, backupText);
        await flushWrites(store);
        const writtenKeys = [];
        storage.beforeWrite = (key) => writtenKeys.push(key);
        await restoreBackupText(store, backupText);
        expect(writtenKeys).toEqual([]);
    });

    it('queues the entries for sync with their ids and an addedAt after the last reset', async () => {
        const { store, clock } = await openTestStore();
        const resetAt = clock.now() + DAY_MS;
        await updateRecord(store, SYNC_STATE_RECORD, (state) => ({ ...state, ownerId: 'owner', resetAt }));
        await restoreBackupText(store, backupText);
        const expected = (await source.readEntries()).map(({ id }) => [id, 'pending', resetAt + 1]);
        const actual = (await store.readEntries()).map(({ id, syncStatus, addedAt }) => [id, syncStatus, addedAt]);
        expect(actual.sort()).toEqual(expected.sort());
    });

    it('keeps the restored entries when an earlier reset had not finished', async () => {
        const { store, storage } = await openPopulatedStore();
        const expected = store.getProgress();
        const text = await exportBackupText(store);
        storage.beforeWrite = (_key, value) => value === null && throwStorageFailure();
        await expect(resetProgress(store)).rejects.toThrow('Injected storage failure');

        storage.beforeWrite = () => {};
        await restoreBackupText(store, text);
        await store.runWrite((writer) => finishReset(store, writer));
        expect(store.getProgress()).toEqual(expected);
    });

    it('reaches every device when the reset and the restore are sent in the same sync', async () => {
        const { phone, tablet } = await createSignedInDevices();
        await phone.gradeCards(5);
        await syncInOrder(phone, tablet);
        const expected = phone.store.getProgress();
        const text = await exportBackupText(phone.store);
        await resetProgress(phone.store);
        await restoreBackupText(phone.store, text);
        await syncInOrder(phone, tablet, phone);
        expect([phone.store.getProgress(), tablet.store.getProgress()]).toEqual([expected, expected]);
    });

    it('adds an item that the file repeats once', async () => {
        const { store } = await openTestStore();
        const json = JSON.parse(backupText);
        await restoreBackupText(store, JSON.stringify({ ...json, logs: [...json.logs, ...json.logs] }));
        expect(store.getProgress()).toEqual(source.getProgress());
    });

    it('keeps the device’s settings when they are excluded', async () => {
        const { store } = await openTestStore();
        await restoreBackupText(store, backupText, { includeSettings: false });
        expect(store.getRecord(SETTINGS_RECORD)).toEqual(SETTINGS_RECORD.defaultValue);
    });

    it('ignores an entitlement and device settings that were added to the file', async () => {
        const { store } = await openTestStore();
        const json = JSON.parse(backupText);
        const settings = { ...json.settings, pro: true, syncEnabled: true };
        await restoreBackupText(store, JSON.stringify({ ...json, settings, entitlement: { pro: true } }));
        expect(store.getRecord(ENTITLEMENT_RECORD)).toBeNull();
        expect(store.getRecord(SETTINGS_RECORD)).toEqual(source.getRecord(SETTINGS_RECORD));
    });

    it('reports progress after each batch', async () => {
        const { store } = await openTestStore();
        const ratios = [];
        const text = await exportBackupText(await openStoreWithHistory(2500));
        await restoreBackupText(store, text, { onProgress: (ratio) => ratios.push(ratio) });
        expect(ratios).toEqual([0.4, 0.8, 1]);
    });

    it.each([0, 1, 4, 5])('completes a restore that was killed after %i writes', async (allowedWriteCount) => {
        const original = await openStoreWithHistory(1500);
        const text = await exportBackupText(original);
        const { store, storage } = await openTestStore();
        let writeCount = 0;
        storage.beforeWrite = () => writeCount++ < allowedWriteCount || throwStorageFailure();
        await expect(restoreBackupText(store, text)).rejects.toThrow('Injected storage failure');
        await flushWrites(store);

        storage.beforeWrite = () => {};
        const reopened = await openTestStore({ storage });
        await restoreBackupText(reopened.store, text);
        expect(reopened.store.getProgress()).toEqual(original.getProgress());
    });
});
