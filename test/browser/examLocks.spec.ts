import { MINUTE_MS } from '../../lib/util/time';
import { completeExam, startAnsweredSitting } from '../support/examFixtures';
import { getButton, getHeading, getPrompt, getRow, launchApp } from './support/appDriver';
import { paidForm } from './support/examDriver';
import { expect, test } from './support/fixtures';

const LOCKED_TITLE = `${paidForm.title} is locked`;

/** The launch check finds that the purchase behind an open exam was refunded. */
async function launchAfterRefund(page, path) {
    const prepare = ({ store }) => startAnsweredSitting(store, paidForm);
    await launchApp(page, { path, pro: true, devState: { isOwned: false }, prepare });
}

test('a locked form in the list opens the Paywall', async ({ page }) => {
    await launchApp(page, { path: '/exams' });
    await getButton(page, `${paidForm.title}, locked`).click();
    await expect(page).toHaveURL('/paywall');
});

test('a free user sees the score of a paid result but not its questions', async ({ page }) => {
    await launchApp(page, { path: '/exams', prepare: ({ store }) => completeExam(store, paidForm) });
    await getRow(page, '100%').click();
    await getRow(page, 'All questions').click();
    await expect(getHeading(page, LOCKED_TITLE)).toBeVisible();
    await page.reload();
    await expect(getHeading(page, LOCKED_TITLE)).toBeVisible();
});

test('a refund locks an open exam, and buying again resumes it', async ({ page }) => {
    await launchAfterRefund(page, `/exam/${paidForm.id}`);
    await expect(page.getByText('Your answers so far are saved')).toBeVisible();
    await expect(getPrompt(page)).toHaveCount(0);

    await getButton(page, 'See the unlock').click();
    await page.getByRole('button', { name: /^Buy/ }).click();
    await getButton(page, 'All questions').click();
    await expect(page.getByText('90 answered')).toBeVisible();
});

test('an exam locked by a refund is still scored at its deadline', async ({ page }) => {
    await launchAfterRefund(page, '/exams');
    await expect(getButton(page, `${paidForm.title}, locked`)).toBeVisible();
    await page.clock.fastForward(paidForm.durationMinutes * MINUTE_MS);
    await expect(getRow(page, '100%')).toBeVisible();
});
