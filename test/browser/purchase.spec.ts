import { ENTITLEMENT_RECORD } from '../../lib/purchase/entitlement';
import { INERT_PAGE_PATH, writeBrowserStorage } from '../../scripts/browserStorage';
import { bank } from '../support/builtContent';
import {
    completeOnboarding,
    getButton,
    getHeading,
    getRow,
    launchApp,
    openTab,
    readSavedEntries,
    readSavedStore,
} from './support/appDriver';
import { expect, test } from './support/fixtures';

const BUY_LABEL = 'Buy for $19.99';
const PAID_TITLES = bank.domains.filter(({ free }) => !free).map(({ order, title }) => `${order} ${title}`);

async function expectPaidDomainsOpen(page) {
    for (const title of PAID_TITLES) {
        await getHeading(page, title).evaluate((heading) => heading.scrollIntoView());
        await expect(getHeading(page, title)).toBeInViewport();
    }
}

test('the Paywall lists the paid domains, the price and that there is no subscription', async ({ page }) => {
    await launchApp(page, { path: '/paywall' });
    for (const text of [...PAID_TITLES, BUY_LABEL, 'There is no subscription.']) {
        await expect(page.getByText(text)).toBeVisible();
    }
});

test('buying returns to the opening screen with every domain open', async ({ page }) => {
    await launchApp(page, { path: '/domains' });
    await getRow(page, PAID_TITLES[1]).click();
    await getButton(page, BUY_LABEL).click();
    await expect(page).toHaveURL('/domains');
    await expectPaidDomainsOpen(page);
});

test('Restore opens every domain again after a reinstall', async ({ page }) => {
    await launchApp(page, { path: '/paywall' });
    await getButton(page, BUY_LABEL).click();
    await expect(getHeading(page, 'Today')).toBeVisible();

    await page.goto(INERT_PAGE_PATH);
    await writeBrowserStorage(page, new Map());
    await page.goto('/');
    await completeOnboarding(page);
    await openTab(page, 'Domains');
    await getRow(page, PAID_TITLES[0]).click();
    await getButton(page, 'Restore purchase').click();
    await expectPaidDomainsOpen(page);
});

test('Restore works from Settings', async ({ page }) => {
    await launchApp(page, { path: '/settings', devState: { isOwned: true } });
    await getRow(page, 'Restore purchase').click();
    await expect(page.getByText('All domains unlocked')).toBeVisible();
});

test('Restore says when the account owns nothing', async ({ page }) => {
    await launchApp(page, { path: '/paywall' });
    await getButton(page, 'Restore purchase').click();
    await expect(page.getByRole('alert')).toHaveText('No purchase was found for this store account.');
});

test('a cancelled purchase changes nothing and shows no message', async ({ page }) => {
    await launchApp(page, { path: '/paywall', devState: { storeBehavior: 'cancel' } });
    await getButton(page, BUY_LABEL).click();
    await expect(getButton(page, BUY_LABEL)).toBeEnabled();
    expect(await page.getByRole('alert').count()).toBe(0);
    expect((await readSavedStore(page)).getRecord(ENTITLEMENT_RECORD)).toBeNull();
});

test('a refused purchase shows the store’s reason', async ({ page }) => {
    await launchApp(page, { path: '/paywall', devState: { storeBehavior: 'refuse' } });
    await getButton(page, BUY_LABEL).click();
    await expect(page.getByRole('alert')).toHaveText('Your payment method was declined.');
    await expect(getButton(page, BUY_LABEL)).toBeEnabled();
});

test('the price loads on retry once the store is reachable', async ({ page }) => {
    await launchApp(page, { path: '/paywall', devState: { storeBehavior: 'offline' } });
    await expect(page.getByRole('alert')).toContainText('The store cannot be reached.');
    await getButton(page, 'Developer tools').click();
    await page.getByRole('radio', { name: 'Succeed' }).click();
    await page.keyboard.press('Escape');
    await getButton(page, 'Try again').click();
    await expect(getButton(page, BUY_LABEL)).toBeEnabled();
});

test('an owner stays unlocked while the store is unreachable', async ({ page }) => {
    await launchApp(page, { path: '/paywall', pro: true, devState: { storeBehavior: 'offline', isOwned: false } });
    await expect(getHeading(page, 'You have the unlock')).toBeVisible();
    await page.clock.runFor('00:05');
    await getButton(page, 'Continue').click();
    await openTab(page, 'Domains');
    await expectPaidDomainsOpen(page);
});

test('a refund locks the paid domains at launch and keeps the progress', async ({ page }) => {
    await launchApp(page, { path: '/domains', pro: true, reviewCount: 900, devState: { isOwned: false } });
    await expect(page.getByRole('alert')).toContainText('Your progress is kept.');
    await expect(getRow(page, PAID_TITLES[0])).toBeVisible();
    expect(await readSavedEntries(page)).toHaveLength(900);
});
