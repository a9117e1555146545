import { AGAIN, EASY, GOOD } from '../../lib/scheduling/grade';
import { DAY_MS } from '../../lib/util/time';
import { bank } from '../support/builtContent';
import { gradeCard } from '../support/testStore';
import { finishSession, getButton, getHeading, gradeShownCard, launchApp, openTab } from './support/appDriver';
import { expect, test } from './support/fixtures';

const REVIEWS_TITLE = 'Reviews per day';
const FORECAST_TITLE = 'Due in the next 7 days';

function getChart(page, title) {
    return page.getByRole('img', { name: `Bar chart: ${title}` });
}

function getValueAxisLabels(chart) {
    return chart.locator('text').filter({ hasText: /^-?[\d.,]+$/ });
}

/** Two cards pass on each of Feb 20 and Feb 21. Today, Mar 1, three pass again and one lapses. */
async function createShortHistory({ store, clock }) {
    const cardIds = bank.cards.slice(0, 4).map((card) => card.id);
    const gradeCards = (ids, grade) => Promise.all(ids.map((cardId) => gradeCard(store, cardId, grade)));
    clock.advanceBy(-9 * DAY_MS);
    await gradeCards(cardIds.slice(0, 2), EASY);
    clock.advanceBy(DAY_MS);
    await gradeCards(cardIds.slice(2), EASY);
    clock.advanceBy(8 * DAY_MS);
    await gradeCards(cardIds.slice(0, 3), GOOD);
    await gradeCards(cardIds.slice(3), AGAIN);
}

for (const [historyName, reviewCount] of [
    ['no reviews', 0],
    ['a single review', 1],
]) {
    test(`with ${historyName}, the charts have whole-number axes and no NaN`, async ({ page }) => {
        await launchApp(page, { path: '/progress', reviewCount });
        for (const title of [REVIEWS_TITLE, FORECAST_TITLE]) {
            await expect(getValueAxisLabels(getChart(page, title))).toHaveText(['0', '1', '2']);
        }
        expect(await page.getByRole('main').innerHTML()).not.toMatch(/NaN|Infinity/);
    });
}

test('with no reviews, retention is a dash and the screen leads to Study', async ({ page }) => {
    await launchApp(page, { path: '/progress' });
    await expect(page.getByLabel('Retention, last 30 days: –')).toBeVisible();
    await getButton(page, 'Start studying').click();
    await expect(getButton(page, 'Show answer')).toBeVisible();
});

test('the figures match the history', async ({ page }) => {
    await launchApp(page, { path: '/progress', prepare: createShortHistory });
    const expectedLabels = [
        'Retention, last 30 days: 75%',
        'Reviews, last 30 days: 8',
        'Current streak: 1 day',
        'Reviews: 4',
        'Accuracy: 75%',
        'Time spent: 20 sec',
        'New cards: 0',
        'Today: studied',
        'Review: 3 cards',
        'Relearning: 1 card',
    ];
    for (const label of expectedLabels) {
        await expect(page.getByLabel(label, { exact: true })).toBeVisible();
    }
    await expect(page.getByText('Longest streak: 2 days')).toBeVisible();
});

test('the thirty bars are in proportion to each day’s reviews', async ({ page }) => {
    await launchApp(page, { path: '/progress', prepare: createShortHistory });
    const bars = getChart(page, REVIEWS_TITLE).getByTestId('chart-bar');
    await expect(bars).toHaveCount(30);
    const heights = await bars.evaluateAll((elements) => elements.map((bar) => Number(bar.getAttribute('height'))));
    const ratiosToToday = heights.map((height) => height / heights.at(-1));
    expect(ratiosToToday).toEqual([...Array(20).fill(0), 0.5, 0.5, ...Array(7).fill(0), 1]);
});

for (const [barIndex, readout] of [
    [21, 'Sun, Feb 21: 2 reviews'],
    [22, 'Mon, Feb 22: 0 reviews'],
]) {
    test(`a tap above a bar reads "${readout}"`, async ({ page }) => {
        await launchApp(page, { path: '/progress', prepare: createShortHistory });
        const chart = getChart(page, REVIEWS_TITLE);
        const barX = Number(await chart.getByTestId('chart-bar').nth(barIndex).getAttribute('x'));
        await chart.click({ position: { x: barX + 3, y: 30 } });
        await expect(page.getByText(readout)).toBeVisible();
    });
}

test('the forecast opens as a table from the keyboard', async ({ page }) => {
    await launchApp(page, { path: '/progress', prepare: createShortHistory });
    await getButton(page, `${FORECAST_TITLE}, as a table`).press('Enter');
    const values = page.getByRole('dialog').getByText(/^\d+ cards?$/);
    await expect(values).toHaveText(['1 card', ...Array(6).fill('0 cards')]);
});

test('the five weakest objectives start with the one that was failed', async ({ page }) => {
    await launchApp(page, {
        path: '/progress',
        pro: true,
        prepare: async ({ store }) => {
            await gradeCard(store, bank.cards[0].id, EASY);
            await gradeCard(store, bank.cards.at(-1).id, AGAIN);
        },
    });
    const rows = page.getByRole('group', { name: 'Weakest objectives' }).getByRole('button');
    await expect(rows).toHaveText([/^5\.6/, /^1\.1/, /Not started/, /Not started/, /Not started/]);
});

test('Progress shows a review made since it was last open', async ({ page }) => {
    await launchApp(page, { path: '/progress' });
    await openTab(page, 'Home');
    await getButton(page, 'Study').click();
    await gradeShownCard(page, 'Good');
    await finishSession(page);
    await openTab(page, 'Progress');
    await expect(page.getByLabel('Reviews, last 30 days: 1')).toBeVisible();
});

test('a session started from Progress finishes on Home', async ({ page }) => {
    await launchApp(page, { path: '/progress' });
    await getButton(page, 'Start studying').click();
    await gradeShownCard(page, 'Good');
    await finishSession(page);
    await expect(getHeading(page, 'Today')).toBeVisible();
});
