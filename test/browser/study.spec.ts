import { GOOD } from '../../lib/scheduling/grade';
import { DAY_MS, MINUTE_MS } from '../../lib/util/time';
import { bank } from '../support/builtContent';
import { TEST_START_TIME } from '../support/testClock';
import { gradeCard } from '../support/testStore';
import {
    finishSession,
    getButton,
    getGradeButton,
    getHeading,
    getShownCard,
    gradeShownCard,
    launchApp,
    readSavedProgress,
} from './support/appDriver';
import { setPageVisibility } from './support/browserDriver';
import { expect, test } from './support/fixtures';

async function readCardState(page, cardId) {
    return (await readSavedProgress(page)).cardStates.get(cardId);
}

test('Good on a new card schedules it 10 minutes ahead as learning', async ({ page }) => {
    await launchApp(page);
    await getButton(page, 'Study').click();
    const card = await gradeShownCard(page, 'Good');

    const cardState = await readCardState(page, card.id);
    expect(cardState.state).toBe('learning');
    expect(cardState.due - cardState.lastReview).toBe(10 * MINUTE_MS);
});

test('Good on a card with stability 10 saves the interval of 10 days or more that the button showed', async ({
    page,
}) => {
    const cardId = bank.cards[0].id;
    await launchApp(page, {
        path: '/study',
        prepare: async ({ store, clock }) => {
            clock.advanceBy(-15 * DAY_MS);
            await gradeCard(store, cardId, GOOD);
            clock.advanceBy(2 * DAY_MS);
            await gradeCard(store, cardId, GOOD);
            expect(Math.floor(store.getProgress().cardStates.get(cardId).stability)).toBe(10);
        },
    });
    await getButton(page, 'Show answer').click();
    const shownDays = parseInt(await getGradeButton(page, 'Good').innerText());
    await getGradeButton(page, 'Good').click();
    await expect(getButton(page, 'Show answer')).toBeVisible();

    expect(shownDays).toBeGreaterThanOrEqual(10);
    expect(Math.ceil(((await readCardState(page, cardId)).due - TEST_START_TIME) / DAY_MS)).toBe(shownDays);
});

test('a limit of 5 serves five distinct new cards, then "All caught up"', async ({ page }) => {
    await launchApp(page, { settings: { newPerDay: 5 } });
    await getButton(page, 'Study').click();
    const cardIds = new Set();
    for (let index = 0; index < 5; index++) {
        cardIds.add((await gradeShownCard(page, 'Good')).id);
    }

    expect(cardIds.size).toBe(5);
    await expect(getHeading(page, 'All caught up')).toBeVisible();
    await getButton(page, 'Finish').click();
    await expect(getHeading(page, 'Today')).toBeVisible();
    await expect(page.getByText(/^5 cards return in (9|10) minutes/)).toBeVisible();
});

test('the first review of the day extends the streak', async ({ page }) => {
    await launchApp(page, { reviewCount: 120 });
    await expect(page.getByLabel('Streak: 3 days')).toBeVisible();
    await getButton(page, 'Study').click();
    await gradeShownCard(page, 'Good');
    await finishSession(page);
    await expect(page.getByLabel('Streak: 4 days')).toBeVisible();
});

test('the summary shows cards, accuracy and time', async ({ page }) => {
    await launchApp(page, { path: '/study' });
    await gradeShownCard(page, 'Good');
    await gradeShownCard(page, 'Again');
    await getButton(page, 'Done').click();
    await expect(page.getByLabel('Cards reviewed: 2')).toBeVisible();
    await expect(page.getByLabel('Accuracy: 50%')).toBeVisible();
    await expect(page.getByLabel(/^Time spent: \d+ sec/)).toBeVisible();
});

test('the summary offers Continue once a card returns', async ({ page }) => {
    await launchApp(page, { path: '/study', settings: { newPerDay: 1 } });
    const card = await gradeShownCard(page, 'Good');
    await expect(getButton(page, 'Continue')).toBeHidden();
    await page.clock.fastForward(11 * MINUTE_MS);
    await getButton(page, 'Continue').click();
    expect(await getShownCard(page)).toBe(card);
});

test('finishing a chosen set says how many other cards are still due', async ({ page }) => {
    await launchApp(page, { path: `/study?cards=${bank.cards[0].id}`, reviewCount: 120 });
    await gradeShownCard(page, 'Easy');
    await expect(page.getByText(/^\d+ other cards are still due/)).toBeVisible();
});

test('undo from the summary restores the allowance and the streak', async ({ page }) => {
    await launchApp(page, { settings: { newPerDay: 1 } });
    await getButton(page, 'Study').click();
    const card = await gradeShownCard(page, 'Easy');
    await getButton(page, 'Undo last grade').click();
    expect(await getShownCard(page)).toBe(card);
    await getButton(page, 'Done').click();
    await expect(getHeading(page, '1 new card ready')).toBeVisible();
    await expect(page.getByLabel('Streak: 0 days')).toBeVisible();
});

test('a grade is still there the next day', async ({ page }) => {
    await launchApp(page, { path: '/study' });
    await gradeShownCard(page, 'Good');
    await page.clock.setSystemTime(TEST_START_TIME + DAY_MS);
    await page.goto('/');
    await expect(getHeading(page, '1 card due')).toBeVisible();
});

test('Home shows cards that fall due at 04:00 without being touched', async ({ page }) => {
    await launchApp(page, {
        now: Date.parse('2027-03-03T03:59:00Z'),
        settings: { newPerDay: 0 },
        prepare: async ({ store, clock }) => {
            clock.timestamp = TEST_START_TIME;
            for (const { id } of bank.cards.slice(0, 7)) {
                await gradeCard(store, id, GOOD);
                await gradeCard(store, id, GOOD);
            }
        },
    });
    await expect(getHeading(page, 'All caught up')).toBeVisible();
    await page.clock.fastForward(2 * MINUTE_MS);
    await expect(getHeading(page, '7 cards due')).toBeVisible();
});

test('a revealed card keeps its intervals through the background', async ({ page }) => {
    await launchApp(page, { path: '/study' });
    const card = await getShownCard(page);
    await getButton(page, 'Show answer').click();
    await setPageVisibility(page, 'hidden');
    await setPageVisibility(page, 'visible');
    await page.clock.fastForward(MINUTE_MS);

    await expect(page.getByTestId('answer')).toHaveText(card.answer);
    await getButton(page, 'Hard, 6 minutes').click();
    await expect(getButton(page, 'Show answer')).toBeVisible();
    const cardState = await readCardState(page, card.id);
    expect(cardState.due - cardState.lastReview).toBe(6 * MINUTE_MS);
});
