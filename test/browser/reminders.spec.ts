import { getButton, getHeading, gradeShownCard, launchApp, readSavedSettings } from './support/appDriver';
import { setPageVisibility } from './support/browserDriver';
import { createDueCards, freeCards } from './support/cardDriver';
import { expect, test } from './support/fixtures';

/** Keeps every real Notification that the page creates. */
function recordNotifications() {
    globalThis.shownNotifications = [];
    globalThis.Notification = class extends Notification {
        constructor(title, options) {
            super(title, options);
            globalThis.shownNotifications.push(this);
        }
    };
}

/** Starts at 12:00, with a reminder at 12:02 and no new cards. */
async function launchWithDueCards(page, dueCount, { path = '/', settings = {} } = {}) {
    await page.addInitScript(recordNotifications);
    await launchApp(page, {
        path,
        settings: { reminderEnabled: true, reminderTime: '12:02', newPerDay: 0, ...settings },
        prepare: createDueCards(freeCards.slice(0, dueCount)),
    });
    await expect(page.getByRole('main')).toBeVisible();
    await page.clock.runFor('00:02');
}

/** Advances the clock by `duration`, and returns the titles of all notifications shown so far. */
async function collectTitlesAfter(page, duration) {
    await page.clock.fastForward(duration);
    return page.evaluate(() => globalThis.shownNotifications.map(({ title }) => title));
}

test.describe('with permission', () => {
    test.use({ permissions: ['notifications'] });

    test('a reminder set 2 minutes ahead arrives once, with the due count', async ({ page }) => {
        await launchWithDueCards(page, 12, { path: '/settings', settings: { reminderTime: '19:00' } });
        await page.getByLabel('Reminder time').fill('12:02');
        await expect.poll(() => readSavedSettings(page)).toMatchObject({ reminderTime: '12:02' });
        expect(await collectTitlesAfter(page, '00:10')).toEqual([]);
        expect(await collectTitlesAfter(page, '02:00')).toEqual(['12 cards due']);
        expect(await collectTitlesAfter(page, '08:00:00')).toEqual(['12 cards due']);
    });

    test('no reminder arrives when nothing is due', async ({ page }) => {
        await launchWithDueCards(page, 0, { settings: { newPerDay: 20 } });
        expect(await collectTitlesAfter(page, '03:00')).toEqual([]);
    });

    test('no reminder arrives after a session has cleared the due cards', async ({ page }) => {
        await launchWithDueCards(page, 1);
        await getButton(page, 'Study').click();
        await gradeShownCard(page, 'Easy');
        await page.goBack();
        await expect(getHeading(page, 'Today')).toBeVisible();
        expect(await collectTitlesAfter(page, '03:00')).toEqual([]);
    });

    test('no reminder interrupts a session', async ({ page }) => {
        await launchWithDueCards(page, 3, { path: '/study' });
        expect(await collectTitlesAfter(page, '03:00')).toEqual([]);
    });

    test('hiding the page during a session updates the count', async ({ page }) => {
        await launchWithDueCards(page, 3, { path: '/study' });
        await gradeShownCard(page, 'Easy');
        await setPageVisibility(page, 'hidden');
        expect(await collectTitlesAfter(page, '03:00')).toEqual(['2 cards due']);
    });

    test('tapping a reminder opens Study', async ({ page }) => {
        await launchWithDueCards(page, 1);
        expect(await collectTitlesAfter(page, '03:00')).toEqual(['1 card due']);
        await page.evaluate(() => globalThis.shownNotifications[0].dispatchEvent(new Event('click')));
        await expect(getButton(page, 'Show answer')).toBeVisible();
    });

    test('Settings says that a browser reminds only while the app is open', async ({ page }) => {
        await launchWithDueCards(page, 0, { path: '/settings' });
        await expect(page.getByText('reminders appear only while Saltdeck is open')).toBeVisible();
    });
});

test('granting permission from the banner schedules the reminder', async ({ page, context }) => {
    await launchWithDueCards(page, 2, { path: '/settings' });
    await expect(getButton(page, 'Allow notifications')).toBeVisible();
    await context.grantPermissions(['notifications']);
    await getButton(page, 'Allow notifications').click();
    await expect(getButton(page, 'Allow notifications')).toBeHidden();
    expect(await collectTitlesAfter(page, '03:00')).toEqual(['2 cards due']);
});

test('Settings shows a banner when permission is denied', async ({ page, context }) => {
    // Chromium denies every permission that is not in the granted list.
    await context.grantPermissions([]);
    await launchWithDueCards(page, 2, { path: '/settings' });
    await expect(page.getByText('Notifications are turned off for Saltdeck')).toContainText('site settings');
});
