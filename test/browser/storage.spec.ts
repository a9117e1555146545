import { INERT_PAGE_PATH, readBrowserStorage, writeBrowserStorage } from '../../scripts/browserStorage';
import { createSeededValues } from '../support/seedStore';
import {
    getButton,
    getGradeButton,
    getHeading,
    gradeShownCard,
    launchApp,
    readSavedEntries,
} from './support/appDriver';
import { expect, test } from './support/fixtures';
import { clearStorageFault, failStorageReadsAtLaunch, failStorageWrites } from './support/storageFaults';

async function launchWithStoredValue(page, key, value) {
    const values = (await createSeededValues({ reviewCount: 600 })).set(key, value);
    await page.goto(INERT_PAGE_PATH);
    await writeBrowserStorage(page, values);
    await page.goto('/');
    return values;
}

test('a failed grade is shown and can be repeated', async ({ page }) => {
    await launchApp(page, { path: '/study' });
    await getButton(page, 'Show answer').click();
    await failStorageWrites(page);
    await getGradeButton(page, 'Good').click();
    await expect(page.getByRole('alert')).toContainText('Your grade was not saved');

    await clearStorageFault(page);
    await getGradeButton(page, 'Good').click();
    await expect(getButton(page, 'Show answer')).toBeVisible();
    expect(await readSavedEntries(page)).toHaveLength(1);
});

test('a failed read is shown, and a retry opens the progress', async ({ page }) => {
    await failStorageReadsAtLaunch(page);
    await launchApp(page, { reviewCount: 120 });
    await expect(getHeading(page, 'Your progress could not be opened')).toBeVisible();
    await clearStorageFault(page);
    await getButton(page, 'Try again').click();
    await expect(page.getByLabel('Streak: 3 days')).toBeVisible();
});

test('a corrupt older chunk is reported and can be set aside', async ({ page }) => {
    await launchWithStoredValue(page, 'journal/0', 'corrupt text');
    await getButton(page, 'Set it aside and continue').click();
    await expect(getHeading(page, 'Today')).toBeVisible();
    expect(await readSavedEntries(page)).toHaveLength(350);
});

test('data in a newer format is left alone', async ({ page }) => {
    const values = await launchWithStoredValue(page, 'format-version', '2');
    await expect(getHeading(page, 'Update Saltdeck to continue')).toBeVisible();
    expect(await readBrowserStorage(page)).toEqual(values);
});

test('a second tab waits, then takes over with the first tab’s progress', async ({ page, context }) => {
    await launchApp(page, { path: '/study' });
    await expect(getButton(page, 'Show answer')).toBeVisible();
    const secondTab = await context.newPage();
    await secondTab.goto('/');
    await expect(getHeading(secondTab, 'Saltdeck is open in another tab')).toBeVisible();

    await gradeShownCard(page, 'Good');
    await page.close();
    await expect(secondTab.getByLabel('Streak: 1 day')).toBeVisible();
});
