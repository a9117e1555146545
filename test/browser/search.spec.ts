import { formatNumber } from '../../lib/format/numbers';
import { bank } from '../support/builtContent';
import { getButton, getHeading, launchApp, openTab } from './support/appDriver';
import { recordRequestUrls } from './support/browserDriver';
import { freeCards, getCardRow, getCardRows, lockedCard } from './support/cardDriver';
import { expect, test } from './support/fixtures';

const INDEX_BUNDLE_PATTERN = /searchIndex-.*\.js/;

async function launchWithQuery(page, query, options = {}) {
    await launchApp(page, { path: '/search', pro: true, ...options });
    await page.getByRole('searchbox').fill(query);
}

test('results follow the typing', async ({ page }) => {
    await launchApp(page, { path: '/search', pro: true });
    await page.getByRole('searchbox').pressSequentially('802.1x');
    await expect(getCardRows(page).first()).toContainText('802.1X');
    await expect(page.getByRole('searchbox')).toBeFocused();
});

test('an expansion is defined and finds the cards of its acronym', async ({ page }) => {
    await launchWithQuery(page, 'online certificate status');
    await expect(page.getByRole('group', { name: 'Definition' })).toContainText('OCSP');
    await expect(getCardRows(page).first()).toContainText('OCSP');
});

test('a typo gives the closest matches and says so', async ({ page }) => {
    await launchWithQuery(page, 'phising');
    await expect(page.getByRole('status')).toContainText('No exact match');
    await expect(getCardRows(page).first()).toContainText(/phishing/i);
});

test('punctuation finds nothing, and spaces list every card', async ({ page }) => {
    await launchWithQuery(page, '?!(*');
    await expect(getHeading(page, 'No cards found')).toBeVisible();
    await page.getByRole('searchbox').fill('   ');
    await expect(page.getByRole('status')).toHaveText(`${formatNumber(bank.cards.length)} cards`);
});

test('a new query scrolls back to the best match', async ({ page }) => {
    await launchApp(page, { path: '/search' });
    await getCardRow(page, freeCards[6]).evaluate((row) => row.scrollIntoView());
    await expect(page.getByRole('status')).not.toBeInViewport();
    await page.getByRole('searchbox').fill('key');
    await expect(page.getByRole('status')).toBeInViewport();
});

test('the glossary is searched, and browsed once the query is cleared', async ({ page }) => {
    await launchWithQuery(page, 's/mime');
    await page.getByRole('radio', { name: 'Glossary' }).click();
    await expect(page.getByTestId('glossary-row').first()).toContainText('Multipurpose Internet Mail Extensions');
    await getButton(page, 'Clear search').click();
    await expect(page.getByRole('status')).toHaveText(`${bank.glossary.length} terms`);
});

test('a free user browses the free cards and sees a count of the rest', async ({ page }) => {
    await launchApp(page, { path: '/search' });
    await expect(page.getByRole('status')).toHaveText(`${freeCards.length} cards`);
    await getButton(page, `${formatNumber(bank.cards.length - freeCards.length)} more in locked domains`).click();
    await expect(page).toHaveURL('/paywall');
});

test('a locked match is counted, and shown only after the purchase', async ({ page }) => {
    await launchWithQuery(page, lockedCard.prompt, { pro: false });
    await expect(page.getByRole('heading', { name: /^\d+ locked card/ })).toBeVisible();
    await expect(getCardRows(page)).toHaveCount(0);
    await getButton(page, 'See the unlock').click();
    await page.getByRole('button', { name: /^Buy/ }).click();
    await expect(getCardRow(page, lockedCard)).toContainText(lockedCard.answer);
});

test('the index does not load until Search opens', async ({ page }) => {
    const requestUrls = recordRequestUrls(page);
    await launchApp(page, { path: '/study' });
    await getButton(page, 'Done').click();
    await expect(getHeading(page, 'Today')).toBeVisible();
    expect(requestUrls.join('\n')).not.toMatch(INDEX_BUNDLE_PATTERN);
    await openTab(page, 'Search');
    await expect.poll(() => requestUrls.join('\n')).toMatch(INDEX_BUNDLE_PATTERN);
});

test('cards are listed before the index is ready, and a query typed meanwhile is answered', async ({ page }) => {
    const pendingRoute = new Promise((resolve) => page.route(INDEX_BUNDLE_PATTERN, resolve));
    await launchApp(page, { path: '/search' });
    await expect(getCardRow(page, freeCards[0])).toBeVisible();
    await page.getByRole('searchbox').fill('ocsp');
    await expect(page.getByLabel('Loading')).toBeVisible();
    await (await pendingRoute).continue();
    await expect(getCardRows(page).first()).toContainText('OCSP');
});

test('an index that fails to load is reported, and a retry answers the query', async ({ page }) => {
    await page.route(INDEX_BUNDLE_PATTERN, (route) => route.abort(), { times: 1 });
    await launchWithQuery(page, 'ocsp');
    await expect(page.getByRole('alert')).toContainText('Search could not start');
    await getButton(page, 'Try again').click();
    await expect(getCardRows(page).first()).toContainText('OCSP');
});
