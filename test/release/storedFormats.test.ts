import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { listExamResults } from '../../lib/exam/examResults';
import { getLatestExerciseCredits } from '../../lib/exam/exerciseResults';
import { getOpenSitting } from '../../lib/exam/sitting';
import { isCardStarred, isCardSuspended } from '../../lib/journal/progress';
import { ENTITLEMENT_RECORD } from '../../lib/purchase/entitlement';
import { REPORTS_RECORD } from '../../lib/reports/reports';
import { SETTINGS_RECORD } from '../../lib/settings/settings';
import { restoreBackupText } from '../support/backupFiles';
import { createMemoryStorage } from '../support/memoryStorage';
import { openTestStore } from '../support/testStore';

// The fixtures are what release 1.0.0 wrote for one user. They are never regenerated.

async function openStorageFixture() {
    const values = JSON.parse(readFileSync('test/fixtures/storage-format-1.json', 'utf8'));
    return (await openTestStore({ storage: createMemoryStorage(new Map(Object.entries(values))) })).store;
}

async function restoreBackupFixture() {
    const { store } = await openTestStore();
    await restoreBackupText(store, readFileSync('test/fixtures/backup-format-1.json', 'utf8'));
    return store;
}

describe.each([
    ['storage format 1', openStorageFixture],
    ['backup format 1', restoreBackupFixture],
])('%s', (_name, openStore) => {
    test('has every entry', async () => {
        expect(await (await openStore()).readEntries()).toHaveLength(266);
    });

    test('gives the same schedule', async () => {
        const cardState = (await openStore()).getProgress().cardStates.get('technical-category-defined');
        expect(cardState).toMatchObject({
            state: 'review',
            stability: 13.74621376,
            due: Date.parse('2027-01-17T04:00:00.000Z'),
            reps: 4,
        });
    });

    test('has the star and the suspension', async () => {
        const progress = (await openStore()).getProgress();
        expect(isCardStarred(progress, 'classify-telnet-deny-rule')).toBe(true);
        expect(isCardSuspended(progress, 'managerial-category-defined')).toBe(true);
    });

    test('has the exam and exercise results', async () => {
        const progress = (await openStore()).getProgress();
        expect(listExamResults(progress)).toMatchObject([{ formId: 'sample' }]);
        expect(getLatestExerciseCredits(progress).size).toBe(1);
    });

    test('has the settings', async () => {
        expect((await openStore()).getRecord(SETTINGS_RECORD)).toMatchObject({ newPerDay: 35, examDate: '2027-06-01' });
    });

    test('has the report', async () => {
        expect((await openStore()).getRecord(REPORTS_RECORD)).toMatchObject([{ note: 'A word is repeated.' }]);
    });
});

test('storage format 1 keeps the unlock and the open exam', async () => {
    const store = await openStorageFixture();
    expect(store.getRecord(ENTITLEMENT_RECORD).pro).toBe(true);
    expect(getOpenSitting(store).answers).toHaveLength(20);
});
