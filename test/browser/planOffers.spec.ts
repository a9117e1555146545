import { EASY } from '../../lib/scheduling/grade';
import { getNewCardOrder } from '../../lib/study/newCardOrder';
import { DAY_MS } from '../../lib/util/time';
import { bank } from '../support/builtContent';
import { formatDateInDays } from '../support/planFixtures';
import { TEST_START_TIME } from '../support/testClock';
import { gradeCard } from '../support/testStore';
import { getButton, getHeading, getRow, getShownCard, gradeShownCard, launchApp } from './support/appDriver';
import { readSessionCardIds } from './support/cardDriver';
import { expect, test } from './support/fixtures';

const orderedCards = getNewCardOrder(bank);

/** Grades `cards` Easy, so that they fall due about 8 days later. */
async function learnCards({ store, clock }, cards, daysAgo) {
    clock.timestamp = TEST_START_TIME - daysAgo * DAY_MS;
    for (const card of cards) {
        await gradeCard(store, card.id, EASY);
    }
}

test.describe('onboarding with an exam in 60 days', () => {
    test.beforeEach(async ({ page }) => {
        await launchApp(page, { settings: { onboarded: false } });
        await getButton(page, 'Skip').click();
        await getButton(page, 'Add date').click();
    });

    test('shows the daily minutes of the required pace', async ({ page }) => {
        await expect(page.getByRole('group', { name: /^Average day: \d+ min/ })).toBeVisible();
    });

    test('tells a free user how long Domain 1 lasts', async ({ page }) => {
        await expect(page.getByText(/last \d+ days\. This is Domain 1 only, 12% of the exam/)).toBeVisible();
    });

    test('adopts the required pace with one tap', async ({ page }) => {
        const requiredLimit = Math.ceil(bank.cards.length / 60);
        await getButton(page, `Use ${requiredLimit} a day`).click();
        await getButton(page, 'Get started').click();
        await expect(getHeading(page, `${requiredLimit} new cards ready`)).toBeVisible();
    });
});

test('Home says that 20 a day will not finish 300 cards in 10 days, and what would', async ({ page }) => {
    await launchApp(page, {
        pro: true,
        settings: { examDate: formatDateInDays(10), newPerDay: 20 },
        prepare: (context) => learnCards(context, orderedCards.slice(0, -300), 1),
    });
    await expect(getRow(page, 'Exam plan')).toContainText(/will not finish.*100 cards unseen.*30 new cards a day/);
});

test('Home tells a free user that the pace covers Domain 1 only', async ({ page }) => {
    await launchApp(page, { settings: { examDate: formatDateInDays(60) } });
    await expect(getRow(page, 'Exam plan')).toContainText('This is Domain 1 only, 12% of the exam.');
});

test.describe('after two weeks away with 400 cards due', () => {
    const mostOverdueCards = orderedCards.slice(350, 400);

    test.beforeEach(async ({ page }) => {
        const prepare = async (context) => {
            await learnCards(context, mostOverdueCards, 20);
            await learnCards(context, orderedCards.slice(0, 350), 14);
        };
        await launchApp(page, { pro: true, prepare });
    });

    test('Home shows the true count', async ({ page }) => {
        await expect(getHeading(page, '400 cards due')).toBeVisible();
    });

    test('the catch-up session has the 50 most overdue cards and no new ones', async ({ page }) => {
        await getButton(page, 'Review the 50 most overdue').click();
        await expect(page.getByRole('main')).toContainText(/0\s*New\s*0\s*Learning\s*50\s*Review/);
        expect(new Set(await readSessionCardIds(page))).toEqual(new Set(mostOverdueCards.map((card) => card.id)));
        expect(mostOverdueCards).toContain(await getShownCard(page));
    });
});

test('the final review offers the weakest card first, once due cards are done', async ({ page }) => {
    const [dueCard, strongCard, weakCard] = orderedCards;
    const prepare = async (context) => {
        await learnCards(context, [dueCard], 10);
        await learnCards(context, [weakCard], 6);
        await learnCards(context, [strongCard], 1);
    };
    await launchApp(page, { settings: { examDate: formatDateInDays(7), newPerDay: 0 }, prepare });
    await expect(getHeading(page, '1 card due')).toBeVisible();
    await expect(getHeading(page, 'Final review')).toBeHidden();

    await getButton(page, 'Study').click();
    await gradeShownCard(page, 'Good');
    await getButton(page, 'Finish').click();
    await getButton(page, 'Review 2 weakest cards').click();
    expect(await getShownCard(page)).toBe(weakCard);
});
