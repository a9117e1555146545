import { getUnlockedCards } from '../../../lib/purchase/locks';
import { GOOD } from '../../../lib/scheduling/grade';
import { MINUTE_MS } from '../../../lib/util/time';
import { bank } from '../../support/builtContent';
import { gradeCard } from '../../support/testStore';
import { getButton } from './appDriver';

export const freeCards = getUnlockedCards(bank, false);
export const lockedCard = bank.cards.find((card) => !freeCards.includes(card));

/** Returns a `prepare` step after which `cards` are due. */
export function createDueCards(cards) {
    return async ({ store, clock }) => {
        clock.advanceBy(-11 * MINUTE_MS);
        await Promise.all(cards.map((card) => gradeCard(store, card.id, GOOD)));
    };
}

export function getCardRows(page) {
    return page.getByTestId('card-row').filter({ visible: true });
}

export function getCardRow(page, card) {
    return getCardRows(page).filter({ hasText: card.prompt });
}

/** Waits for Study to open, and returns the card ids in its address. */
export async function readSessionCardIds(page) {
    await page.waitForURL(/\/study/);
    return new URL(page.url()).searchParams.get('cards').split(',');
}

/** Opens the first card menu on screen and presses `actionName`. */
export async function runCardAction(page, actionName) {
    await getButton(page, 'Card options').first().click();
    await getButton(page.getByRole('dialog'), actionName).click();
}
