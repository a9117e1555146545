import { EASY, GOOD } from '../../lib/scheduling/grade';
import { createRange } from '../../lib/util/collections';
import { DAY_MS } from '../../lib/util/time';
import { gradeCard } from '../support/testStore';
import { getButton, getHeading, launchApp } from './support/appDriver';
import { freeCards, getCardRow, runCardAction } from './support/cardDriver';
import { expect, test } from './support/fixtures';

const card = freeCards.find((item) => item.source);

/** Opens the details of `card` after `reviews`, each a `{ daysAgo, grade }`. */
async function launchWithReviews(page, reviews) {
    await launchApp(page, {
        path: `/card/${card.id}`,
        prepare: async ({ store, clock }) => {
            const now = clock.now();
            for (const { daysAgo, grade } of reviews) {
                clock.timestamp = now - daysAgo * DAY_MS;
                await gradeCard(store, card.id, grade);
            }
        },
    });
}

test('a row opens the whole card with its notes and source', async ({ page }) => {
    await launchApp(page, { path: '/search' });
    await getCardRow(page, card).click();
    await expect(getHeading(page, 'Card details')).toBeVisible();
    for (const text of [card.prompt, card.explanation, card.source, ...card.options, ...card.optionNotes]) {
        await expect(page.getByRole('main')).toContainText(text);
    }
});

test('a new card says that it has no history yet', async ({ page }) => {
    await launchWithReviews(page, []);
    await expect(getHeading(page, 'Not studied yet')).toBeVisible();
});

test('the chance of recall follows the forgetting curve', async ({ page }) => {
    // A first Easy gives a stability of 8.2956 days: 1 / (1 + 20 / (9 × 8.2956)) is 0.789.
    await launchWithReviews(page, [{ daysAgo: 20, grade: EASY }]);
    await expect(page.getByLabel('Chance of recall: 79%')).toBeVisible();
    await expect(page.getByText('You would probably recall this card now')).toBeVisible();
});

test('a card shows its due time until it is suspended', async ({ page }) => {
    await launchWithReviews(page, [{ daysAgo: 2, grade: GOOD }]);
    await expect(page.getByText('Overdue by 2 days')).toBeVisible();
    await expect(page.getByText('Feb 27, 2027, 12:10 PM')).toBeVisible();
    await runCardAction(page, 'Suspend');
    await expect(page.getByText('Not due while suspended')).toBeVisible();
    await expect(page.getByText('Overdue by 2 days')).toBeHidden();
});

test('the history lists reviews newest first with their intervals', async ({ page }) => {
    await launchWithReviews(page, [
        { daysAgo: 3, grade: GOOD },
        { daysAgo: 2, grade: EASY },
    ]);
    await expect(page.getByText(/^Flashcard ·/)).toHaveText([/next in \d+ days/, /next in 10 minutes/]);
});

test('a long history is shown a page at a time', async ({ page }) => {
    await launchWithReviews(
        page,
        createRange(14).map((index) => ({ daysAgo: 20 - index, grade: GOOD })),
    );
    await expect(page.getByText(/^Flashcard ·/)).toHaveCount(10);
    await getButton(page, 'Show older reviews').click();
    await expect(page.getByText(/^Flashcard ·/)).toHaveCount(14);
});

test('a tap on the curve reads its value', async ({ page }) => {
    await launchWithReviews(page, [{ daysAgo: 20, grade: EASY }]);
    await page.getByLabel('Line chart: chance of recall over time').click();
    await expect(page.getByRole('group', { name: 'Forgetting curve' })).toContainText(/Feb \d+, 2027, .*M: 8\d%/);
});

test('a star set in the details shows in the list', async ({ page }) => {
    await launchApp(page, { path: '/search' });
    await getCardRow(page, card).click();
    await expect(getHeading(page, 'Card details')).toBeVisible();
    await page.getByRole('checkbox', { name: 'Starred' }).click();
    await getButton(page, 'Back').click();
    await expect(getCardRow(page, card)).toContainText('Starred');
});
