import { readFile } from 'node:fs/promises';
import { getUnlockedCards } from '../../../lib/purchase/locks';
import { bank } from '../../support/builtContent';
import { getButton } from './appDriver';

export const freeCards = getUnlockedCards(bank, false);
export const lockedCard = bank.cards.find((card) => !freeCards.includes(card));

export function getCardRows(page) {
    return page.getByTestId('card-row').filter({ visible: true });
}

export function getCardRow(page, card) {
    return getCardRows(page).filter({ hasText: card.prompt });
}

/** Opens the first card menu on screen and presses `actionName`. */
export async function runCardAction(page, actionName) {
    await getButton(page, 'Card options').first().click();
    await getButton(page.getByRole('dialog'), actionName).click();
}

/** A browser downloads what a phone hands to the share sheet. */
export async function readSharedText(page, buttonName) {
    const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, buttonName).first().click()]);
    return readFile(await download.path(), 'utf8');
}
