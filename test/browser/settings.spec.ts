import { DATABASE_NAME, OBJECT_STORE_NAME } from '../../platform/browser/storage';
import { getButton, getHeading, getRow, launchApp, readSavedSettings } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { failStorageWrites } from './support/storageFaults';

async function openSettings(page, options = {}) {
    await launchApp(page, { path: '/settings', ...options });
    await expect(getHeading(page, 'Settings')).toBeVisible();
}

function expectSavedSettings(page, expected) {
    return expect.poll(() => readSavedSettings(page)).toMatchObject(expected);
}

/** Holds a transaction open, so that the app's writes wait until the page sets `globalThis.areWritesReleased`. */
async function blockWrites([databaseName, storeName]) {
    const request = indexedDB.open(databaseName);
    await new Promise((resolve) => (request.onsuccess = resolve));
    const objectStore = request.result.transaction(storeName, 'readwrite').objectStore(storeName);
    const extendTransaction = () => globalThis.areWritesReleased || (objectStore.count().onsuccess = extendTransaction);
    extendTransaction();
}

test('each setting is saved as it changes', async ({ page }) => {
    await openSettings(page);
    await getButton(page, 'Decrease new cards a day').click();
    await getButton(page, 'Increase desired retention').click();
    await getButton(page, 'Add date').click();
    await page.getByLabel('Exam date').fill('2027-06-01');
    await page.getByRole('switch', { name: 'Daily reminder' }).click();
    await page.getByLabel('Reminder time').fill('07:30');
    await expectSavedSettings(page, {
        newPerDay: 19,
        desiredRetention: 0.91,
        examDate: '2027-06-01',
        reminderEnabled: true,
        reminderTime: '07:30',
    });
});

for (const [label, initial, limit] of [
    ['Increase desired retention', 0.96, 0.97],
    ['Decrease desired retention', 0.81, 0.8],
]) {
    test(`retention stops at ${limit}`, async ({ page }) => {
        await openSettings(page, { settings: { desiredRetention: initial } });
        await getButton(page, label).click();
        await expect(getButton(page, label)).toBeDisabled();
        await expectSavedSettings(page, { desiredRetention: limit });
    });
}

test('stepper taps during a pending save lose no step', async ({ page }) => {
    await openSettings(page);
    await page.evaluate(blockWrites, [DATABASE_NAME, OBJECT_STORE_NAME]);
    await getButton(page, 'Increase new cards a day').click({ clickCount: 5 });
    await expect(page.getByText('25', { exact: true })).toBeVisible();
    await page.evaluate(() => (globalThis.areWritesReleased = true));
    await expectSavedSettings(page, { newPerDay: 25 });
});

test('a failed save is reported and reverts the control', async ({ page }) => {
    await openSettings(page);
    await failStorageWrites(page);
    await getButton(page, 'Increase new cards a day').click();
    await expect(page.getByRole('alert')).toContainText('That change was not saved.');
    await expect(page.getByText('20', { exact: true })).toBeVisible();
});

test('the appearance choice overrides the system’s', async ({ page }) => {
    await page.emulateMedia({ colorScheme: 'dark' });
    await openSettings(page);
    await expect(getHeading(page, 'Settings')).toHaveCSS('color', 'rgb(232, 239, 239)');
    await page.getByRole('radio', { name: 'Light' }).click();
    await expect(getHeading(page, 'Settings')).toHaveCSS('color', 'rgb(27, 38, 40)');
});

test('the independence disclaimer is shown', async ({ page }) => {
    await openSettings(page);
    await expect(page.getByText('It is not affiliated with or endorsed by CompTIA.')).toBeVisible();
});

test('each link opens its screen', async ({ page }) => {
    await openSettings(page);
    for (const title of ['Exam plan', 'Backup', 'Card reports', 'Privacy']) {
        await getRow(page, title).click();
        await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
        await getButton(page, 'Back').click();
    }
});
