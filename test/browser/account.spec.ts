import { MINUTE_MS } from '../../lib/util/time';
import { getButton, getHeading, gradeShownCard, readSavedEntries } from './support/appDriver';
import { expect } from './support/fixtures';
import { getSyncStatus, getSyncSwitch, requestCode, signIn, submitCode, submitEmail } from './support/syncDriver';
import { test } from './support/syncFixtures';

const REVIEW_COUNT = 30;

test.beforeEach(({ page, launchWithServer }) => launchWithServer(page, { reviewCount: REVIEW_COUNT }));

async function confirmAccountAction(page, name) {
    await page.getByRole('button', { name: /^Account/ }).click();
    await getButton(page, name).click();
    await getButton(page.getByRole('dialog'), name).click();
}

test('an invalid address gets an error beside the field', async ({ page }) => {
    await getSyncSwitch(page).click();
    await submitEmail(page, 'learner@');
    await expect(page.getByRole('alert')).toHaveText('Enter an address like name@example.com.');
});

test('asking for a code offline says so and keeps the address', async ({ page, email }) => {
    await getSyncSwitch(page).click();
    await expect(getHeading(page, 'Sign in to sync')).toBeVisible();
    await page.context().setOffline(true);
    await submitEmail(page, email);
    await expect(page.getByRole('alert')).toContainText('could not reach the sync server');
    await expect(page.getByLabel('Email address')).toHaveValue(email);
});

test('a resent code replaces the first, and may be pasted with a space', async ({ page, mailCatcher, email }) => {
    await getSyncSwitch(page).click();
    const firstCode = await requestCode(page, mailCatcher, email);
    await page.clock.fastForward(MINUTE_MS);
    await getButton(page, 'Send a new code').click();
    await expect(page.getByText('A new code is on its way')).toBeVisible();
    await submitCode(page, firstCode);
    await expect(page.getByText('That code is wrong or has expired')).toBeVisible();
    await submitCode(page, mailCatcher.getLatestCode(email).replace(/^\d{4}/, '$& '));
    await expect(getSyncStatus(page, 'Up to date')).toBeVisible();
});

test('a lost token asks for sign-in and deletes nothing', async ({ page, mailCatcher, email }) => {
    await signIn(page, mailCatcher, email);
    await page.evaluate(() => localStorage.removeItem('saltdeck-sync-token'));
    await page.reload();
    await getButton(page, 'Sign in again').click();
    await expect(page.getByLabel('Email address')).toHaveValue(email);
    // Counted before the sign-in, which would download any deleted entry again.
    expect(await readSavedEntries(page)).toHaveLength(REVIEW_COUNT);

    await submitCode(page, await requestCode(page, mailCatcher, email));
    await expect(getSyncStatus(page, 'Up to date')).toBeVisible();
    expect(await readSavedEntries(page)).toHaveLength(REVIEW_COUNT);
});

for (const action of ['Sign out', 'Delete account']) {
    test(`"${action}" turns sync off and keeps the progress`, async ({ page, mailCatcher, email }) => {
        await signIn(page, mailCatcher, email);
        const deletion = page.waitForResponse((response) => response.request().method() === 'DELETE');
        await confirmAccountAction(page, action);
        expect((await deletion).status()).toBe(204);
        await expect(getSyncSwitch(page)).not.toBeChecked();
        await expect(page.getByText('You are not signed in')).toBeVisible();
        expect(await readSavedEntries(page)).toHaveLength(REVIEW_COUNT);
    });
}

test("another account's data is removed only after a confirmation that counts unsent reviews", async ({
    page,
    mailCatcher,
    email,
}) => {
    await signIn(page, mailCatcher, email);
    await confirmAccountAction(page, 'Sign out');
    await expect(page.getByText('You are signed out')).toBeVisible();
    await page.goto('/study');
    await gradeShownCard(page, 'Good');
    await page.goto('/sign-in');
    await submitCode(page, await requestCode(page, mailCatcher, `other-${email}`));
    await expect(page.getByRole('dialog')).toContainText('1 unsynced review will be lost');
    expect(await readSavedEntries(page)).toHaveLength(REVIEW_COUNT + 1);

    await getButton(page, 'Remove and sign in').click();
    await expect(getSyncStatus(page, 'Up to date')).toBeVisible();
    expect(await readSavedEntries(page)).toHaveLength(0);
});
