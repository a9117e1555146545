import { isObjectiveUnlocked } from '../../lib/purchase/locks';
import { bank } from '../support/builtContent';
import { getButton, getHeading, launchApp } from './support/appDriver';
import { lockedCard } from './support/cardDriver';
import { exercises, paidForm } from './support/examDriver';
import { expect, test } from './support/fixtures';

for (const [path, heading] of [
    ['/objective/3.1', 'Domain 3 is locked'],
    ['/primer/3.1', 'Domain 3 is locked'],
    ['/study?objective=3.1', 'Domain 3 is locked'],
    ['/quiz?objective=3.1', 'Domain 3 is locked'],
    [`/quiz?cards=${lockedCard.id}`, 'No cards to quiz'],
    [`/exam/${paidForm.id}`, `${paidForm.title} is locked`],
]) {
    test(`${path} shows a free user "${heading}"`, async ({ page }) => {
        await launchApp(page, { path });
        await expect(getHeading(page, heading)).toBeVisible();
    });
}

test('a study address gives a free user no locked card', async ({ page }) => {
    await launchApp(page, { path: `/study?cards=${lockedCard.id}` });
    await expect(page.getByText('There are no cards to study here')).toBeVisible();
});

test('the address of a locked card shows none of its text', async ({ page }) => {
    await launchApp(page, { path: `/card/${lockedCard.id}` });
    await expect(getHeading(page, 'Domain 2 is locked')).toBeVisible();
    for (const text of [lockedCard.prompt, lockedCard.answer, lockedCard.explanation]) {
        await expect(page.locator('body')).not.toContainText(text);
    }
});

test('the address of a paid exercise shows a lock', async ({ page }) => {
    const exercise = exercises.find(({ objectiveId }) => !isObjectiveUnlocked(bank, objectiveId, false));
    await launchApp(page, { path: `/exercise/${exercise.id}` });
    await expect(page.getByRole('heading', { name: /^Domain \d is locked$/ })).toBeVisible();
});

for (const path of [
    '/nowhere',
    '/objective/9.9',
    '/primer/9.9',
    '/study?objective=9.9',
    '/quiz?objective=9.9',
    '/reference/unknown',
    '/card/unknown',
    '/exam/unknown',
    '/exercise/unknown',
    '/exam-result/unknown',
    '/exam-review/unknown',
]) {
    test(`${path} shows the not-found screen, which leads Home`, async ({ page }) => {
        await launchApp(page, { path });
        await expect(getHeading(page, 'Page not found')).toBeVisible();
        await getButton(page, 'Go to Home').click();
        await expect(getHeading(page, 'Today')).toBeVisible();
    });
}

test('Back from a screen opened by its address leads Home', async ({ page }) => {
    await launchApp(page, { path: '/objective/1.1' });
    await getButton(page, 'Back').click();
    await expect(getHeading(page, 'Today')).toBeVisible();
});

test('the sidebar switches tabs after a screen was opened by its address', async ({ page }) => {
    await page.setViewportSize({ width: 1180, height: 820 });
    await launchApp(page, { path: '/objective/1.1' });
    for (const name of ['Settings', 'Progress']) {
        await page.getByRole('tab', { name }).click();
        await expect(getHeading(page, name)).toBeVisible();
    }
});
