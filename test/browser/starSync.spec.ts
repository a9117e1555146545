import { openTab } from './support/appDriver';
import { freeCards, getCardRow, runCardAction } from './support/cardDriver';
import { expect } from './support/fixtures';
import { signIn } from './support/syncDriver';
import { test } from './support/syncFixtures';

test('a star reaches the account’s other device', async ({ page, tablet, launchWithServer, mailCatcher, email }) => {
    await launchWithServer(page, { path: '/search' });
    await runCardAction(page, 'Star');
    await openTab(page, 'Settings');
    await signIn(page, mailCatcher, email);

    await launchWithServer(tablet);
    await signIn(tablet, mailCatcher, email);
    await openTab(tablet, 'Search');
    await expect(getCardRow(tablet, freeCards[0])).toContainText('Starred');
});
