import { AGAIN, EASY, GOOD } from '../../lib/scheduling/grade';
import { DAY_MS } from '../../lib/util/time';
import { bank } from '../support/builtContent';
import { gradeCard } from '../support/testStore';
import {
    getButton,
    getHeading,
    getShownCard,
    launchApp,
    readSavedEntries,
    readSavedProgress,
} from './support/appDriver';
import { runCardAction } from './support/cardDriver';
import { expect, test } from './support/fixtures';
import { doubleTap } from './support/inputDriver';
import { answerShownQuestion, getQuizOptions, getWrongOption, startQuiz } from './support/quizDriver';
import { clearStorageFault, failStorageWrites } from './support/storageFaults';

/** Misses the first question, opens the summary, and returns the missed card. */
async function openSummaryWithOneMiss(page) {
    await launchApp(page);
    await startQuiz(page);
    const card = await answerShownQuestion(page, { correctly: false });
    await getButton(page, 'Done').click();
    return card;
}

test('a wrong answer on a review card highlights the correct option and counts a lapse', async ({ page }) => {
    const card = bank.cards.find(({ objectiveId }) => objectiveId === '1.4');
    await launchApp(page, {
        prepare: async ({ store, clock }) => {
            clock.advanceBy(-20 * DAY_MS);
            await gradeCard(store, card.id, EASY);
        },
    });
    await startQuiz(page);
    await answerShownQuestion(page, { correctly: false });

    await expect(page.getByTestId('option-correct')).toContainText(card.answer);
    await expect(page.getByTestId('option-incorrect')).toContainText(getWrongOption(card));
    const cardState = (await readSavedProgress(page)).cardStates.get(card.id);
    expect(cardState).toMatchObject({ lapses: 1, state: 'relearning' });
});

test('an answer locks the options and shows the explanation, every note and the acronyms', async ({ page }) => {
    const card = bank.cards.find((item) => item.glossaryIndexes.length > 0 && item.optionGlossaryIndexes.length > 0);
    const glossaryIndexes = [...card.glossaryIndexes, ...card.optionGlossaryIndexes];
    const expansions = glossaryIndexes.map((index) => bank.glossary[index].expansion);
    await launchApp(page, { pro: true, path: `/quiz?cards=${card.id}` });
    await answerShownQuestion(page, { correctly: true });

    await expect(getQuizOptions(page)).toHaveCount(0);
    for (const text of [card.explanation, ...card.optionNotes, ...expansions]) {
        await expect(page.getByRole('main')).toContainText(text);
    }
});

test('the objective is named only after the answer', async ({ page }) => {
    const { id, title } = bank.objectives[0];
    await launchApp(page, { path: '/quiz' });
    await expect(page.getByText(id, { exact: true })).toBeVisible();
    await expect(page.locator('body')).not.toContainText(title);
    await answerShownQuestion(page, { correctly: true });
    await expect(page.getByText(`${id} · ${title}`)).toBeVisible();
});

for (const length of [25, 50]) {
    test(`a quiz of ${length} keeps its length with a new-card limit of 0`, async ({ page }) => {
        await launchApp(page, { settings: { newPerDay: 0 } });
        await startQuiz(page, length);
        await expect(page.getByText(`1 of ${length}`, { exact: true })).toBeVisible();
    });
}

test('a whole quiz ends with its score, its new cards and its missed objectives', async ({ page }) => {
    await launchApp(page);
    await startQuiz(page);
    for (let index = 0; index < 10; index++) {
        await answerShownQuestion(page, { correctly: index >= 2 });
        await getButton(page, index < 9 ? 'Next' : 'See results').click();
    }

    await expect(getHeading(page, '8 of 10 correct')).toBeVisible();
    await expect(page.getByLabel('Score: 80%')).toBeVisible();
    await expect(page.getByText('10 new cards joined your review schedule.')).toBeVisible();
    await expect(page.getByRole('button', { name: /\d missed$/ })).toHaveText([/^1\.1 .*2 missed$/]);
    await getButton(page, 'Finish').click();
    await expect(getHeading(page, 'Today')).toBeVisible();
});

test('"Study my misses" starts a session of the missed cards alone', async ({ page }) => {
    const card = await openSummaryWithOneMiss(page);
    await getButton(page, 'Study my misses').click();
    await expect(page.getByLabel('Learning left: 1')).toBeVisible();
    await expect(page.getByLabel('New left: 0')).toBeVisible();
    expect(await getShownCard(page)).toBe(card);
});

test('a missed question reopens with the option that was chosen', async ({ page }) => {
    const card = await openSummaryWithOneMiss(page);
    await page.getByRole('button', { name: card.prompt }).click();
    await expect(page.getByTestId('option-incorrect')).toContainText(getWrongOption(card));
});

test('a missed objective opens, and Back returns to the summary', async ({ page }) => {
    await openSummaryWithOneMiss(page);
    await page.getByRole('button', { name: /1 missed$/ }).click();
    await expect(getHeading(page, 'Mastery')).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(getHeading(page, '0 of 1 correct')).toBeVisible();
});

test('a quiz that was ended early can be continued', async ({ page }) => {
    await openSummaryWithOneMiss(page);
    await getButton(page, 'Continue with 9 more questions').click();
    await expect(page.getByText('2 of 10', { exact: true })).toBeVisible();
});

test('a small pool gives a shorter quiz, and says so', async ({ page }) => {
    await launchApp(page, { path: `/quiz?cards=${bank.cards[0].id},${bank.cards[1].id}` });
    await expect(page.getByText('1 of 2', { exact: true })).toBeVisible();
    await expect(page.getByText('only 2 cards are available')).toBeVisible();
});

test('a failed save hides the answer and can be repeated', async ({ page }) => {
    await launchApp(page, { path: '/quiz' });
    const card = await getShownCard(page);
    await failStorageWrites(page);
    await getButton(page, card.answer).click();
    await expect(page.getByRole('alert')).toContainText('Your answer was not saved');
    await expect(page.getByText(card.explanation)).toBeHidden();

    await clearStorageFault(page);
    await answerShownQuestion(page, { correctly: true });
    expect(await readSavedEntries(page)).toMatchObject([{ grade: GOOD }]);
});

test('a double tap on an option saves one answer', async ({ page }) => {
    await launchApp(page, { path: '/quiz' });
    await getButton(page, getWrongOption(await getShownCard(page))).dblclick();
    await expect(getButton(page, 'Next')).toBeEnabled();
    expect(await readSavedEntries(page)).toMatchObject([{ grade: AGAIN }]);
});

test('a double tap on Next leaves the next question unanswered', async ({ page }) => {
    await launchApp(page, { path: '/quiz' });
    await answerShownQuestion(page, { correctly: true });
    await doubleTap(page, getButton(page, 'Next'), getQuizOptions(page).first());
    await expect(page.getByText('2 of 10', { exact: true })).toBeVisible();
    expect(await readSavedEntries(page)).toHaveLength(1);
});

test('a double tap on "See results" stays on the summary', async ({ page }) => {
    await launchApp(page, { path: `/quiz?cards=${bank.cards[0].id}` });
    await answerShownQuestion(page, { correctly: true });
    await doubleTap(page, getButton(page, 'See results'), getButton(page, 'Finish'));
    await expect(getHeading(page, '1 of 1 correct')).toBeVisible();
});

test('keys 1 to 4 choose the option at that position, and Enter moves on', async ({ page }) => {
    await launchApp(page);
    await startQuiz(page);
    for (const position of [1, 2, 3, 4]) {
        const optionText = await getQuizOptions(page)
            .nth(position - 1)
            .textContent();
        const { answer } = await getShownCard(page);
        await page.keyboard.press(String(position));
        const verdict = optionText === answer ? 'correct' : 'incorrect';
        await expect(page.getByTestId(`option-${verdict}`)).toContainText(optionText);
        await expect(page.getByRole('main').getByRole('status')).toHaveText(verdict, { ignoreCase: true });
        await page.keyboard.press('Enter');
    }
});

test('suspending the question on screen replaces it', async ({ page }) => {
    await launchApp(page, { path: '/quiz' });
    const card = await getShownCard(page);
    await runCardAction(page, 'Suspend');
    await expect(page.getByTestId('prompt')).not.toHaveText(card.prompt);
    await expect(page.getByText('1 of 10', { exact: true })).toBeVisible();
});

test('on a tablet, a missed objective opens without the sidebar and leads back to the summary', async ({ page }) => {
    await page.setViewportSize({ width: 1180, height: 820 });
    await launchApp(page);
    await startQuiz(page);
    await answerShownQuestion(page, { correctly: false });
    await getButton(page, 'Done').click();
    await page.getByRole('button', { name: /1 missed$/ }).click();
    await expect(getHeading(page, 'Mastery')).toBeVisible();
    await expect(page.getByRole('tablist')).toHaveCount(0);
    await getButton(page, 'Back').click();
    await expect(getHeading(page, '0 of 1 correct')).toBeVisible();
});
