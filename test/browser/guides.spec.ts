import { bank, readBuiltContent } from '../support/builtContent';
import { getButton, getHeading, getShownCard, gradeShownCard, launchApp } from './support/appDriver';
import { expect, test } from './support/fixtures';

const PRIMER_LINK_LABEL = 'New topic? Read the primer';

const { primers, sheets } = readBuiltContent('guides');
const firstObjective = bank.objectives[0];
const firstPrimer = primers.find(({ objectiveId }) => objectiveId === firstObjective.id);

test('an objective opens its whole primer', async ({ page }) => {
    await launchApp(page, { path: `/objective/${firstObjective.id}` });
    await getButton(page, 'Primer').click();
    const bodies = firstPrimer.sections.map(({ body }) => body);
    const cues = firstPrimer.contrasts.flatMap(({ terms }) => terms.map(({ cue }) => cue));
    for (const text of [firstPrimer.summary, ...bodies, ...cues, ...firstPrimer.sources]) {
        await expect(page.getByRole('main')).toContainText(text);
    }
});

test('the primer opens from an objective’s first card without revealing the answer', async ({ page }) => {
    await launchApp(page, { path: '/study' });
    const card = await getShownCard(page);
    await getButton(page, PRIMER_LINK_LABEL).click();
    await expect(page.getByText(firstPrimer.summary)).toBeVisible();
    await getButton(page, 'Back').click();

    expect(await getShownCard(page)).toBe(card);
    await expect(getButton(page, 'Show answer')).toBeVisible();
});

test('an objective’s second card has no primer link', async ({ page }) => {
    await launchApp(page, { path: `/study?objective=${firstObjective.id}` });
    await expect(getButton(page, PRIMER_LINK_LABEL)).toBeVisible();
    await gradeShownCard(page, 'Good');
    await expect(getButton(page, PRIMER_LINK_LABEL)).toBeHidden();
});

for (const sheet of sheets) {
    test(`a free user opens "${sheet.title}" from Domains`, async ({ page }) => {
        await launchApp(page, { path: '/domains' });
        await getButton(page, 'Reference').click();
        await page.getByRole('button', { name: sheet.title }).click();
        await expect(getHeading(page, sheet.title)).toBeVisible();
        await expect(page.getByText(sheet.groups.at(-1).rows.at(-1).detail)).toBeVisible();
    });
}
