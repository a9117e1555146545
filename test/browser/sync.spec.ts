import { HOUR_MS, MINUTE_MS } from '../../lib/util/time';
import { bank } from '../support/builtContent';
import {
    finishSession,
    getButton,
    getHeading,
    gradeShownCard,
    launchApp,
    openTab,
    readSavedEntries,
    readSavedProgress,
} from './support/appDriver';
import { recordRequestUrls } from './support/browserDriver';
import { createDueCards, freeCards, getCardRow, runCardAction } from './support/cardDriver';
import { expect } from './support/fixtures';
import { getSyncStatus, getSyncSwitch, signIn } from './support/syncDriver';
import { test } from './support/syncFixtures';

/** Runs a session from Home and returns the ids of the graded cards. */
async function studyCards(page, count, gradeLabel = 'Good') {
    await openTab(page, 'Home');
    await getButton(page, 'Study').click();
    const cardIds = [];
    while (cardIds.length < count) {
        cardIds.push((await gradeShownCard(page, gradeLabel)).id);
    }
    await finishSession(page);
    return cardIds;
}

function listOrigins(urls) {
    return [...new Set(urls.map((url) => new URL(url).origin))];
}

test('an offline session works, and its logs upload on reconnect', async ({
    page,
    launchSignedIn,
    countServerLogs,
}) => {
    await launchSignedIn(page);
    await page.context().setOffline(true);
    await studyCards(page, 3);
    await openTab(page, 'Settings');
    await expect(getSyncStatus(page, 'Sync pending')).toContainText('3 changes waiting');
    await expect(page.getByText('could not reach the sync server')).toBeVisible();

    // With timers paused no retry can fire, so only the reconnect starts this sync.
    await page.clock.pauseAt(Date.now() + MINUTE_MS);
    await page.context().setOffline(false);
    await expect.poll(countServerLogs).toBe(3);
});

test('two offline devices end with the union of their reviews and the same due count', async ({
    page: phone,
    tablet,
    launchSignedIn,
}) => {
    // Only the tablet is unlocked, so its queue starts with two cards that the phone's lacks.
    const lockedCards = bank.cards.filter((card) => card.objectiveId.startsWith('2.')).slice(0, 2);
    await launchSignedIn(tablet, { pro: true, prepare: createDueCards(lockedCards) });
    await launchSignedIn(phone);
    for (const device of [phone, tablet]) {
        await device.context().setOffline(true);
    }
    const cardIds = [...(await studyCards(phone, 3, 'Again')), ...(await studyCards(tablet, 2, 'Easy'))];
    expect(new Set(cardIds).size).toBe(5);

    for (const device of [phone, tablet]) {
        await openTab(device, 'Settings');
        await expect(getSyncStatus(device, 'Sync pending')).toBeVisible();
        await device.context().setOffline(false);
        await expect(getSyncStatus(device, 'Up to date')).toBeVisible();
    }
    // The phone reconnected first, so the tablet's reviews come with its next idle pull.
    await phone.clock.fastForward(MINUTE_MS);

    for (const device of [phone, tablet]) {
        await expect.poll(() => readSavedEntries(device)).toHaveLength(7);
        await openTab(device, 'Home');
        await device.clock.fastForward(2 * MINUTE_MS);
        await expect(getHeading(device, '3 cards due')).toBeVisible();
    }
    expect(await readSavedProgress(tablet)).toEqual(await readSavedProgress(phone));
});

test('a session uploads when it ends, and another device pulls it at launch', async ({
    page: phone,
    tablet,
    launchSignedIn,
    countServerLogs,
}) => {
    for (const device of [phone, tablet]) {
        await launchSignedIn(device);
    }
    await studyCards(phone, 2);
    await expect.poll(countServerLogs).toBe(2);
    await tablet.reload();
    await expect.poll(() => readSavedEntries(tablet)).toHaveLength(2);
});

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

test('before sync is turned on, the app requests only its own files', async ({ page, launchWithServer, baseURL }) => {
    const requestUrls = recordRequestUrls(page);
    await launchWithServer(page);
    await expect(page.getByText('Sync unavailable')).toBeVisible();
    await studyCards(page, 1);
    await page.clock.fastForward(HOUR_MS);
    await openTab(page, 'Settings');
    await getSyncSwitch(page).click();
    await expect(getHeading(page, 'Sign in to sync')).toBeVisible();
    expect(listOrigins(requestUrls)).toEqual([baseURL]);
});

test('a signed-in device with sync off requests only its own files', async ({ page, launchSignedIn, baseURL }) => {
    await launchSignedIn(page);
    await getSyncSwitch(page).click();
    await expect(page.getByText('Sync unavailable')).toBeVisible();
    const requestUrls = recordRequestUrls(page);
    await page.reload();
    await studyCards(page, 1);
    await page.clock.fastForward(HOUR_MS);
    await openTab(page, 'Settings');
    await expect(getSyncSwitch(page)).not.toBeChecked();
    expect(listOrigins(requestUrls)).toEqual([baseURL]);
});

test('a wrong clock gets a notice, and still syncs', async ({ page, launchSignedIn, countServerLogs }) => {
    await launchSignedIn(page, { now: Date.now() + HOUR_MS, reviewCount: 10 });
    await expect(page.getByText('clock is more than 5 minutes fast')).toBeVisible();
    expect(await countServerLogs()).toBe(10);
});

test('a build without a server says so, and has no sign-in screen', async ({ page }) => {
    await launchApp(page, { path: '/sign-in' });
    await expect(page.getByText('This build has no sync server')).toBeVisible();
    await expect(page).toHaveURL('/settings');
});
