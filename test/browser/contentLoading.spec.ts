import { readBuiltContent } from '../support/builtContent';
import { completeExam } from '../support/examFixtures';
import { getButton, getHeading, getRow, launchApp, openTab } from './support/appDriver';
import { recordRequestUrls } from './support/browserDriver';
import { exercises, freeForm } from './support/examDriver';
import { expect, test } from './support/fixtures';

test('start-up and Progress load neither exams nor exercises', async ({ page }) => {
    const requestUrls = recordRequestUrls(page);
    await launchApp(page, { prepare: ({ store }) => completeExam(store, freeForm) });
    await openTab(page, 'Progress');
    await expect(getRow(page, freeForm.title)).toBeVisible();
    expect(requestUrls.filter((url) => /\/(exams|exercises)-/.test(url))).toEqual([]);
});

test('cards that fail to load show the error screen, and a retry recovers', async ({ page }) => {
    await page.route('**/bank-*.js', (route) => route.abort());
    await launchApp(page, { path: '/study' });
    await expect(getHeading(page, 'Something went wrong')).toBeVisible();
    await page.unroute('**/bank-*.js');
    await getButton(page, 'Try again').click();
    await getButton(page, 'Study').click();
    await expect(getButton(page, 'Show answer')).toBeVisible();
});

test('exams that fail to load can be loaded again', async ({ page }) => {
    await page.route('**/exams-*.js', (route) => route.abort(), { times: 1 });
    await launchApp(page, { path: '/exams' });
    await getButton(page, 'Try again').click();
    await expect(getRow(page, freeForm.title)).toBeVisible();
});

test('an objective stays usable when its exercises fail to load, and can load them again', async ({ page }) => {
    const [exercise] = exercises;
    await page.route('**/exercises-*.js', (route) => route.abort(), { times: 1 });
    await launchApp(page, { path: `/objective/${exercise.objectiveId}` });
    await expect(page.getByRole('alert')).toContainText('The exercises could not be loaded');
    await expect(page.getByRole('heading', { level: 1 })).toContainText(exercise.objectiveId);

    await getButton(page, 'Try again').click();
    await expect(getRow(page, exercise.title)).toBeVisible();
});

test('reference sheets that fail to load can be loaded again', async ({ page }) => {
    const [sheet] = readBuiltContent('guides').sheets;
    await page.route('**/guides-*.js', (route) => route.abort());
    await launchApp(page, { path: '/domains' });
    await getButton(page, 'Reference').click();
    await expect(page.getByRole('alert')).toContainText('could not be loaded');
    await page.unroute('**/guides-*.js');
    await getButton(page, 'Try again').click();
    await expect(page.getByRole('button', { name: sheet.title })).toBeVisible();
});
