import { setCardStarred, setCardSuspended } from '../../lib/journal/actions';
import { AGAIN, EASY, GOOD } from '../../lib/scheduling/grade';
import { gradeCard } from '../support/testStore';
import { getButton, getShownCard, gradeShownCard, launchApp } from './support/appDriver';
import { freeCards, getCardRows, lockedCard, readSessionCardIds } from './support/cardDriver';
import { expect, test } from './support/fixtures';

const [starredCard, suspendedCard, lapsedCard, learningCard] = freeCards.slice(-4);

async function selectFilter(page, filterName, optionName) {
    await page.getByRole('button', { name: new RegExp(`^${filterName}:`) }).click();
    await page.getByRole('radio', { name: new RegExp(`^${optionName}`) }).click();
}

async function toggleFilter(page, name) {
    await page.getByRole('checkbox', { name }).click();
}

test.beforeEach(async ({ page }) => {
    await launchApp(page, {
        path: '/search',
        pro: true,
        prepare: async ({ store }) => {
            await setCardStarred(store, starredCard.id, true);
            await setCardSuspended(store, suspendedCard.id, true);
            await gradeCard(store, learningCard.id, GOOD);
            for (const grade of [EASY, AGAIN, GOOD, AGAIN, GOOD, AGAIN, GOOD, AGAIN]) {
                await gradeCard(store, lapsedCard.id, grade);
            }
        },
    });
});

const cardsByFilter = { Starred: starredCard, Suspended: suspendedCard, 'Keeps slipping': lapsedCard };
for (const [name, expectedCard] of Object.entries(cardsByFilter)) {
    test(`the ${name} filter keeps only its cards`, async ({ page }) => {
        await toggleFilter(page, name);
        await expect(getCardRows(page)).toHaveCount(1);
        await expect(getCardRows(page)).toContainText(expectedCard.prompt);
    });
}

test('the state filter keeps only cards in that state', async ({ page }) => {
    await selectFilter(page, 'State', 'Learning');
    await expect(getCardRows(page)).toHaveCount(1);
    await expect(getCardRows(page)).toContainText(learningCard.prompt);
});

test('the domain filter starts the list at that domain', async ({ page }) => {
    await selectFilter(page, 'Domain', 'Domain 2');
    await expect(getCardRows(page).first()).toContainText(lockedCard.prompt);
});

test('filters that leave nothing can be cleared, and the query stays', async ({ page }) => {
    await page.getByRole('searchbox').fill('tacacs+');
    await toggleFilter(page, 'Starred');
    await getButton(page, 'Clear filters').click();
    await expect(getCardRows(page).first()).toContainText('TACACS+');
});

test('Study covers exactly the results, and the list then shows their new state', async ({ page }) => {
    await toggleFilter(page, 'Starred');
    await getButton(page, 'Study 1 card').click();
    expect(await gradeShownCard(page, 'Easy')).toBe(starredCard);
    await getButton(page, 'Back').click();
    await expect(getCardRows(page).getByText('Review', { exact: true })).toBeVisible();
});

test('Quiz asks about the results', async ({ page }) => {
    await toggleFilter(page, 'Starred');
    await getButton(page, 'Quiz 1 card').click();
    await page.getByRole('button', { name: '10 questions' }).click();
    expect(await getShownCard(page)).toBe(starredCard);
});

test('a session takes the first 100 of a longer list, as its button says', async ({ page }) => {
    await getButton(page, 'Study first 100').click();
    expect(await readSessionCardIds(page)).toEqual(freeCards.slice(0, 100).map((card) => card.id));
});
