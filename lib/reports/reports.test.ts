import { expect, test } from 'vitest';
import { openTestStore } from '../../test/support/testStore';
import { resetProgress } from '../journal/reset';
import { deleteReport, REPORTS_RECORD, saveReport } from './reports';

const card = { id: 'alpha', contentVersion: 3 };

test('a report survives a restart', async () => {
    const { store, storage, clock } = await openTestStore();
    await saveReport(store, card, { reason: 'typo', note: ' Second line \n' });
    const { store: reopenedStore } = await openTestStore({ storage });
    expect(reopenedStore.getRecord(REPORTS_RECORD)).toEqual([
        {
            id: expect.any(String),
            cardId: 'alpha',
            reason: 'typo',
            note: 'Second line',
            createdAt: clock.now(),
            contentVersion: 3,
        },
    ]);
});

test('a note may have 500 characters and no more', async () => {
    const { store } = await openTestStore();
    await saveReport(store, card, { reason: 'other', note: 'x'.repeat(500) });
    await expect(saveReport(store, card, { reason: 'other', note: 'x'.repeat(501) })).rejects.toThrow(RangeError);
    expect(store.getRecord(REPORTS_RECORD)).toHaveLength(1);
});

test('deleting a report keeps the other reports of its card', async () => {
    const { store } = await openTestStore();
    const firstReport = await saveReport(store, card, { reason: 'wrong', note: '' });
    const secondReport = await saveReport(store, card, { reason: 'typo', note: '' });
    await deleteReport(store, firstReport.id);
    expect(store.getRecord(REPORTS_RECORD)).toEqual([secondReport]);
});

test('Reset deletes reports', async () => {
    const { store } = await openTestStore();
    await saveReport(store, card, { reason: 'wrong', note: '' });
    await resetProgress(store);
    expect(store.getRecord(REPORTS_RECORD)).toEqual([]);
});
