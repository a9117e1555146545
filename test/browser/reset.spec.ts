import { completeOnboarding, getButton, getHeading, launchApp, openTab, readSavedEntries } from './support/appDriver';
import { expectAllDomainsOpenAndNotStarted } from './support/domainsDriver';
import { expect } from './support/fixtures';
import { submitReset } from './support/settingsDriver';
import { failStorageWrites } from './support/storageFaults';
import { getSyncSwitch } from './support/syncDriver';
import { test } from './support/syncFixtures';

test('Reset is enabled only by the word RESET', async ({ page }) => {
    await launchApp(page, { path: '/settings' });
    await getButton(page, 'Reset progress').click();
    for (const [text, enabled] of Object.entries({ '': false, reset: false, RESE: false, 'RESET ': true })) {
        await page.getByRole('textbox', { name: 'Type RESET to confirm' }).fill(text);
        await expect(getButton(page, 'Reset this device')).toBeEnabled({ enabled });
    }
});

test('after Reset, mastery is "Not started" everywhere and the unlock remains', async ({ page }) => {
    await launchApp(page, { path: '/settings', pro: true, reviewCount: 900 });
    await submitReset(page);
    await completeOnboarding(page);
    await openTab(page, 'Domains');
    await expectAllDomainsOpenAndNotStarted(page);
});

test('a failed Reset says so in its sheet', async ({ page }) => {
    await launchApp(page, { path: '/settings', reviewCount: 20 });
    await expect(getHeading(page, 'Settings')).toBeVisible();
    await failStorageWrites(page);
    await submitReset(page);
    await expect(page.getByRole('dialog').getByRole('alert')).toHaveText('The reset did not finish. Try again.');
});

test('Reset warns a signed-in user that every device is reset', async ({ page, launchSignedIn }) => {
    await launchSignedIn(page);
    await getButton(page, 'Reset progress').click();
    await expect(page.getByRole('dialog')).toContainText('every device on your account is reset');
    await expect(getButton(page, 'Reset every device')).toBeVisible();
});

test('with sync off, Reset says when the other devices are reset', async ({ page, launchSignedIn }) => {
    await launchSignedIn(page);
    await getSyncSwitch(page).click();
    await getButton(page, 'Reset progress').click();
    await expect(page.getByRole('dialog')).toContainText('reset when you turn it on again');
});

test('a signed-in reset reaches the other device', async ({ page: phone, tablet, launchSignedIn, countServerLogs }) => {
    for (const device of [phone, tablet]) {
        await launchSignedIn(device, { reviewCount: 30 });
    }
    await submitReset(phone);
    await expect(getButton(phone, 'Skip')).toBeVisible();
    await expect.poll(countServerLogs).toBe(0);
    await getButton(tablet, 'Sync now').click();
    await expect.poll(() => readSavedEntries(tablet)).toHaveLength(0);
});
