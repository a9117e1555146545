import { describe, expect, it } from 'vitest';
import { exportBackupText, openPopulatedStore } from '../../test/support/backupFiles';
import { setEntitlement } from '../../test/support/testCatalog';
import { createTestClock } from '../../test/support/testClock';
import { openTestStore } from '../../test/support/testStore';
import { stubTimeZone } from '../../test/support/timeZone';
import { createEvent } from '../journal/actions';
import { DEFAULT_SYNCED_SETTINGS } from '../settings/settings';
import { MAX_PAYLOAD_BYTES } from '../sync/protocol/limits';
import { MAX_BACKUP_BYTES } from './backupError';
import { createBackupFile } from './exportBackup';

describe('createBackupFile', () => {
    it('names the file after the local date', async () => {
        stubTimeZone('America/Los_Angeles');
        const { store } = await openTestStore({ clock: createTestClock(Date.parse('2027-03-01T23:30-08:00')) });
        const expected = { name: 'saltdeck-backup-2027-03-01.json', mimeType: 'application/json' };
        expect(await createBackupFile(store, () => {})).toMatchObject(expected);
    });

    it('writes no entitlement, device setting or sync state', async () => {
        const { store } = await openTestStore();
        await setEntitlement(store, true);
        expect(JSON.parse(await exportBackupText(store))).toEqual({
            format: 'saltdeck-backup',
            version: 1,
            exportedAt: '2027-03-01T12:00:00.000Z',
            settings: DEFAULT_SYNCED_SETTINGS,
            reports: [],
            events: [],
            logs: [],
        });
    });

    it('writes entries without their sync fields', async () => {
        const { store } = await openPopulatedStore();
        expect(await exportBackupText(store)).not.toMatch(/addedAt|syncStatus/);
    });

    it('leaves out a rejected entry only when it is invalid', async () => {
        const { store } = await openTestStore();
        const [valid, invalid] = ['', 'x'.repeat(MAX_PAYLOAD_BYTES)].map((text) => ({
            ...createEvent(store, 'note', { text }),
            syncStatus: 'rejected',
        }));
        await store.runWrite((writer) => writer.appendEntries([valid, invalid]));
        expect(JSON.parse(await exportBackupText(store)).events).toMatchObject([{ id: valid.id }]);
    });

    it('refuses to write a file that is too large to restore', async () => {
        const { store } = await openTestStore();
        const readEntries = async () => [createEvent(store, 'note', { text: 'x'.repeat(MAX_BACKUP_BYTES) })];
        const expected = { problem: { code: 'export-too-large' } };
        await expect(exportBackupText({ ...store, readEntries })).rejects.toMatchObject(expected);
    });
});
