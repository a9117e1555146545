import { isObjectiveUnlocked } from '../../lib/purchase/locks';
import { MINUTE_MS } from '../../lib/util/time';
import { bank } from '../support/builtContent';
import { completeExam, startAnsweredSitting } from '../support/examFixtures';
import { getButton, getHeading, launchApp } from './support/appDriver';
import { exercises, getPrompt, getRow, paidForm } from './support/examDriver';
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

test('the address of a paid form shows a lock', async ({ page }) => {
    await launchApp(page, { path: `/exam/${paidForm.id}` });
    await expect(getHeading(page, LOCKED_TITLE)).toBeVisible();
});

test('the address of a paid exercise shows a lock', async ({ page }) => {
    const exercise = exercises.find(({ objectiveId }) => !isObjectiveUnlocked(bank, objectiveId, false));
    await launchApp(page, { path: `/exercise/${exercise.id}` });
    await expect(page.getByRole('heading', { name: /^Domain \d is locked$/ })).toBeVisible();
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

for (const route of ['exam', 'exercise', 'exam-result', 'exam-review']) {
    test(`an unknown id under /${route} is not found`, async ({ page }) => {
        await launchApp(page, { path: `/${route}/unknown` });
        await expect(getHeading(page, 'Page not found')).toBeVisible();
    });
}
