import { TEST_START_TIME } from '../support/testClock';
import { getButton, getHeading, readSavedSettings } from './support/appDriver';
import { expect, test } from './support/fixtures';

async function openSetupStep(page, now = TEST_START_TIME) {
    await page.clock.install({ time: now });
    await page.goto('/');
    await getButton(page, 'Skip').click();
}

test('three panels lead to the questions', async ({ page }) => {
    await page.goto('/');
    for (const title of ['Remember it on exam day', 'Domain 1 is free, forever', 'Unlock the rest once']) {
        await expect(getHeading(page, title)).toBeVisible();
        await getButton(page, 'Next').click();
    }
    await expect(getHeading(page, 'Set your pace')).toBeVisible();
});

test('the answers are saved, and onboarding does not return', async ({ page }) => {
    await openSetupStep(page);
    await getButton(page, 'Add date').click();
    await page.getByLabel('Exam date').fill('2027-04-11');
    await getButton(page, 'Decrease new cards a day').click();
    await page.getByLabel('Reminder time').fill('07:30');
    await getButton(page, 'Get started').click();
    await expect(getHeading(page, 'Today')).toBeVisible();
    await page.reload();

    await expect(page.getByText('41 days until your exam')).toBeVisible();
    const settings = await readSavedSettings(page);
    expect(settings).toMatchObject({
        examDate: '2027-04-11',
        newPerDay: 19,
        reminderEnabled: true,
        reminderTime: '07:30',
    });
});

test('finishing asks for notification permission', async ({ page }) => {
    await page.addInitScript(() => {
        Notification.requestPermission = async () => (globalThis.requestedPermission = 'granted');
    });
    await openSetupStep(page);
    await getButton(page, 'Get started').click();
    await expect.poll(() => page.evaluate(() => globalThis.requestedPermission)).toBe('granted');
});

test('an exam date in the past is refused with a message, and the suggested date stays', async ({ page }) => {
    await openSetupStep(page);
    await getButton(page, 'Add date').click();
    await page.getByLabel('Exam date').fill('2026-01-01');
    await expect(page.getByRole('alert')).toContainText('Not saved');
    await getButton(page, 'Get started').click();
    await expect(page.getByText('60 days until your exam')).toBeVisible();
});

test('typing a day that the month lacks does not keep its first digit', async ({ page }) => {
    await openSetupStep(page);
    await getButton(page, 'Add date').click();
    await page.getByLabel('Exam date').pressSequentially('0631');
    await expect(page.getByRole('alert')).toContainText('Not saved');
    await getButton(page, 'Get started').click();
    await expect(page.getByText('60 days until your exam')).toBeVisible();
});

test('Space toggles the reminder switch', async ({ page }) => {
    await openSetupStep(page);
    await page.getByRole('switch').press('Space');
    await expect(page.getByRole('switch')).not.toBeChecked();
});

test('a typed address leads to onboarding first', async ({ page }) => {
    await page.goto('/study');
    await expect(getHeading(page, 'Remember it on exam day')).toBeVisible();
});

for (const [timezoneId, now] of [
    ['Asia/Dhaka', '2027-03-01T00:15:00+06:00'],
    ['America/Los_Angeles', '2027-03-01T23:30:00-08:00'],
]) {
    test.describe(`near midnight in ${timezoneId}`, () => {
        test.use({ timezoneId });

        test('the picked exam date is the stored one', async ({ page }) => {
            await openSetupStep(page, Date.parse(now));
            await getButton(page, 'Add date').click();
            await page.getByLabel('Exam date').fill('2027-06-01');
            await getButton(page, 'Get started').click();
            await expect(getHeading(page, 'Today')).toBeVisible();
            expect((await readSavedSettings(page)).examDate).toBe('2027-06-01');
        });
    });
}
