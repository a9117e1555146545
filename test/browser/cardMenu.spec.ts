import { getObjective } from '../../lib/content/lookups';
import { bank } from '../support/builtContent';
import { getButton, getShownCard, launchApp } from './support/appDriver';
import { freeCards, getCardRow, runCardAction } from './support/cardDriver';
import { expect, test } from './support/fixtures';
import { failStorageWrites } from './support/storageFaults';

const [firstCard] = freeCards;

test('the menu of an unrevealed card shows neither the answer nor the objective’s title', async ({ page }) => {
    const getTitle = (card) => getObjective(bank, card.objectiveId).title;
    const card = freeCards.find((item) => !item.prompt.includes(item.answer) && !item.prompt.includes(getTitle(item)));
    await launchApp(page, { path: `/study?cards=${card.id}` });
    await getButton(page, 'Card options').click();
    await expect(getButton(page, 'Report')).toBeVisible();
    await expect(page.locator('body')).not.toContainText(card.answer);
    await expect(page.locator('body')).not.toContainText(getTitle(card));
});

test('suspending the card in Study shows the next one', async ({ page }) => {
    await launchApp(page, { path: '/study' });
    const card = await getShownCard(page);
    await runCardAction(page, 'Suspend');
    await expect(page.getByRole('alert')).toContainText('Card suspended');
    await expect(page.getByTestId('prompt')).not.toHaveText(card.prompt);
});

test('the primer opens from the menu, and Back returns to the revealed card', async ({ page }) => {
    await launchApp(page, { path: '/study' });
    const card = await getShownCard(page);
    await getButton(page, 'Show answer').click();
    await runCardAction(page, `Read the primer for ${card.objectiveId}`);
    await expect(page).toHaveURL(`/primer/${card.objectiveId}`);
    await getButton(page, 'Back').click();
    await expect(page.getByTestId('answer')).toHaveText(card.answer);
});

test('a long-press on a row opens the menu and not the details', async ({ page }) => {
    await launchApp(page, { path: '/search' });
    await getCardRow(page, firstCard).hover();
    await page.mouse.down();
    await expect(page.getByRole('dialog')).toContainText(firstCard.prompt);
    await page.mouse.up();
    await getButton(page, 'Suspend').click();
    await expect(getCardRow(page, firstCard)).toContainText('Suspended');
    await expect(page).toHaveURL('/search');
});

test('a star survives a restart and can be removed', async ({ page }) => {
    await launchApp(page, { path: '/search' });
    await runCardAction(page, 'Star');
    await expect(getCardRow(page, firstCard)).toContainText('Starred');
    await page.reload();
    await runCardAction(page, 'Remove star');
    await expect(getCardRow(page, firstCard)).not.toContainText('Starred');
});

test('a failed suspension is reported and leaves the card active', async ({ page }) => {
    await launchApp(page, { path: '/search' });
    await expect(getCardRow(page, firstCard)).toBeVisible();
    await failStorageWrites(page);
    await runCardAction(page, 'Suspend');
    await expect(page.getByRole('alert')).toContainText('not saved');
    await expect(getCardRow(page, firstCard)).not.toContainText('Suspended');
});
