import { expect } from '@playwright/test';
import { DEV_STATE_KEY } from '../../../dev/devStateKey';
import { SETTINGS_RECORD } from '../../../lib/settings/settings';
import { INERT_PAGE_PATH, readBrowserStorage, writeBrowserStorage } from '../../../scripts/browserStorage';
import { bank } from '../../support/builtContent';
import { createMemoryStorage } from '../../support/memoryStorage';
import { createSeededValues } from '../../support/seedStore';
import { TEST_START_TIME } from '../../support/testClock';
import { openTestStore } from '../../support/testStore';

/**
 * Opens the app at `path` with the data of `createSeededValues(options)` and a running clock that starts at `now`.
 * `devState` sets the local store's behavior.
 */
export async function launchApp(page, { path = '/', now = TEST_START_TIME, devState = {}, ...options } = {}) {
    await page.clock.install({ time: now });
    await page.goto(INERT_PAGE_PATH);
    await writeBrowserStorage(page, await createSeededValues({ now, ...options }));
    const devStateJson = JSON.stringify({ isOwned: options.pro ?? false, ...devState });
    await page.evaluate(([key, value]) => localStorage.setItem(key, value), [DEV_STATE_KEY, devStateJson]);
    await page.goto(path);
}

/** Opens a copy of what the app has saved. */
export async function readSavedStore(page) {
    const { store } = await openTestStore({ storage: createMemoryStorage(await readBrowserStorage(page)) });
    return store;
}

export async function readSavedEntries(page) {
    return (await readSavedStore(page)).readEntries();
}

export async function readSavedProgress(page) {
    return (await readSavedStore(page)).getProgress();
}

export async function readSavedSettings(page) {
    return (await readSavedStore(page)).getRecord(SETTINGS_RECORD);
}

export function getButton(page, name) {
    return page.getByRole('button', { name, exact: true });
}

export function getHeading(page, name) {
    return page.getByRole('heading', { name, exact: true });
}

/** Matches part of the text, because a row holds its title, its detail and its value. */
export function getRow(page, text) {
    return page.getByRole('button').filter({ hasText: text });
}

export function getPrompt(page) {
    return page.getByTestId('prompt').filter({ visible: true });
}

export async function openTab(page, name) {
    await page.getByRole('tab', { name }).click();
}

/** The bank's card whose prompt is on screen. */
export async function getShownCard(page) {
    const prompt = await getPrompt(page).textContent();
    return bank.cards.find((card) => card.prompt === prompt);
}

export function getGradeButton(page, gradeLabel) {
    return page.getByRole('button', { name: new RegExp(`^${gradeLabel},`) });
}

/** Reveals and grades the flashcard on screen, waits until the grade is saved, and returns the card. */
export async function gradeShownCard(page, gradeLabel) {
    const card = await getShownCard(page);
    await getButton(page, 'Show answer').click();
    await getGradeButton(page, gradeLabel).click();
    await expect(page.getByTestId('answer')).toBeHidden();
    return card;
}

/** Stops a study session that has a grade, and closes its summary. */
export async function finishSession(page) {
    await getButton(page, 'Done').click();
    await getButton(page, 'Finish').click();
}

/** Accepts Onboarding's defaults and waits for Home. */
export async function completeOnboarding(page) {
    await getButton(page, 'Skip').click();
    await getButton(page, 'Get started').click();
    await expect(getHeading(page, 'Today')).toBeVisible();
}
