import { truncate, writeFile } from 'node:fs/promises';
import { MAX_BACKUP_BYTES } from '../../lib/backup/backupError';
import { REPORTS_RECORD } from '../../lib/reports/reports';
import { SETTINGS_RECORD } from '../../lib/settings/settings';
import { readBrowserStorage } from '../../scripts/browserStorage';
import { exportBackupText, openPopulatedStore } from '../support/backupFiles';
import {
    completeOnboarding,
    getButton,
    getHeading,
    getRow,
    launchApp,
    readSavedProgress,
    readSavedStore,
} from './support/appDriver';
import { expect, test } from './support/fixtures';
import {
    chooseBackupFile,
    confirmRestore,
    exportBackup,
    openBackupScreen,
    submitReset,
} from './support/settingsDriver';

async function createSmallBackup() {
    return Buffer.from(await exportBackupText((await openPopulatedStore()).store));
}

/** Start-up may write a snapshot, so the values are read once the screen is shown. */
async function readStorageAfterStart(page) {
    await expect(getHeading(page, 'Backup')).toBeVisible();
    return readBrowserStorage(page);
}

/** Collects the values that each progress bar has shown, by label, in `globalThis.progressValues`. */
function recordProgressValues() {
    globalThis.progressValues = {};
    new MutationObserver(() => {
        for (const bar of document.querySelectorAll('[role=progressbar]')) {
            (globalThis.progressValues[bar.ariaLabel] ??= []).push(Number(bar.ariaValueNow));
        }
    }).observe(document.body, { subtree: true, attributeFilter: ['aria-valuenow'] });
}

async function expectIntermediateProgress(page, label) {
    const values = (await page.evaluate(() => globalThis.progressValues))[label];
    expect(new Set(values).size).toBeGreaterThan(10);
}

test('a backup restored after a reset brings the progress and settings back', async ({ page }) => {
    await launchApp(page, { reviewCount: 300, settings: { newPerDay: 35 } });
    const expected = await readSavedProgress(page);
    await openBackupScreen(page);
    const backup = await exportBackup(page);
    await getButton(page, 'Back').click();
    await submitReset(page);
    await completeOnboarding(page);

    await openBackupScreen(page);
    await chooseBackupFile(page, backup);
    await confirmRestore(page);
    await expect(page.getByLabel('Reviews: 300')).toBeVisible();
    const restored = await readSavedStore(page);
    expect(restored.getProgress()).toEqual(expected);
    expect(restored.getRecord(SETTINGS_RECORD).newPerDay).toBe(35);
});

test('the preview lists the changes, and closing it saves none', async ({ page }) => {
    await launchApp(page, { path: '/backup' });
    const expected = await readStorageAfterStart(page);
    await chooseBackupFile(page, await createSmallBackup());
    for (const text of ['3 reviews', '3 other changes', '1 card report', 'Changes to 35 (now 20)']) {
        await expect(page.getByText(text, { exact: true })).toBeVisible();
    }
    await getButton(page, 'Close').click();
    await expect(getButton(page, 'Choose a file')).toBeEnabled();
    expect(await readBrowserStorage(page)).toEqual(expected);
});

test('the device’s settings can be kept', async ({ page }) => {
    await launchApp(page, { path: '/backup' });
    await chooseBackupFile(page, await createSmallBackup());
    await page.getByRole('switch', { name: 'Use the backup’s settings' }).click();
    await expect(page.getByText('Stays 20')).toBeVisible();
    await confirmRestore(page);
    const restored = await readSavedStore(page);
    expect(restored.getRecord(SETTINGS_RECORD).newPerDay).toBe(20);
    expect(restored.getRecord(REPORTS_RECORD)).toHaveLength(1);
});

test('a copy re-saved by an editor adds nothing to the restored original', async ({ page }) => {
    const backup = await createSmallBackup();
    await launchApp(page, { path: '/backup' });
    await chooseBackupFile(page, backup);
    await confirmRestore(page);
    const resavedText = `\uFEFF${JSON.stringify(JSON.parse(backup), null, '\t').replaceAll('\n', '\r\n')}`;
    await chooseBackupFile(page, Buffer.from(resavedText));
    await expect(getHeading(page, 'Nothing to restore')).toBeVisible();
});

test('an owner’s backup does not unlock a free device', async ({ page }) => {
    await launchApp(page, { path: '/backup', pro: true, reviewCount: 900 });
    const backup = await exportBackup(page);
    await launchApp(page);
    await openBackupScreen(page);
    await chooseBackupFile(page, backup);
    await confirmRestore(page);
    await getButton(page, 'Back').click();
    await expect(getRow(page, 'Unlock all domains')).toBeVisible();
});

for (const [cause, editText] of Object.entries({
    'not a Saltdeck backup': () => '{"decks":[]}',
    'cut off or damaged': (text) => text.slice(0, -100),
    'from a newer version': (text) => text.replace('"version": 1', '"version": 2'),
    '“grade” in review 3': (text) => text.replace('"grade":1', '"grade":9'),
})) {
    test(`a file is refused with "${cause}", and nothing changes`, async ({ page }) => {
        await launchApp(page, { path: '/backup', reviewCount: 20 });
        const expected = await readStorageAfterStart(page);
        await chooseBackupFile(page, Buffer.from(editText(String(await createSmallBackup()))));
        await expect(page.getByRole('alert')).toContainText(cause);
        expect(await readBrowserStorage(page)).toEqual(expected);
    });
}

test('a file over 50 MB is refused', async ({ page }, testInfo) => {
    const filePath = testInfo.outputPath('oversized.json');
    await writeFile(filePath, await createSmallBackup());
    await truncate(filePath, MAX_BACKUP_BYTES + 1);
    await launchApp(page, { path: '/backup' });
    await chooseBackupFile(page, filePath);
    await expect(page.getByRole('alert')).toContainText('This file is over 50 MB');
});

test('100,000 reviews export and restore with progress bars', async ({ page }) => {
    test.slow();
    await launchApp(page, { path: '/backup', pro: true, reviewCount: 100_000 });
    const expected = await readSavedProgress(page);
    await page.evaluate(recordProgressValues);
    const backup = await exportBackup(page);
    await expectIntermediateProgress(page, 'Preparing the backup');

    await launchApp(page, { path: '/backup', pro: true });
    await page.evaluate(recordProgressValues);
    await chooseBackupFile(page, backup);
    await confirmRestore(page);
    await expectIntermediateProgress(page, 'Checking the file');
    await expectIntermediateProgress(page, 'Restoring');
    expect(await readSavedProgress(page)).toEqual(expected);
});
