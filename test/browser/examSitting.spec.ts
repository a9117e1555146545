import { getObjective } from '../../lib/content/lookups';
import { listExamResults } from '../../lib/exam/examResults';
import { getOpenSitting } from '../../lib/exam/sitting';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../lib/util/time';
import { bank } from '../support/builtContent';
import { startAnsweredSitting } from '../support/examFixtures';
import { TEST_START_TIME } from '../support/testClock';
import {
    getButton,
    getHeading,
    getPrompt,
    getRow,
    launchApp,
    openTab,
    readSavedProgress,
    readSavedStore,
} from './support/appDriver';
import { answerItem, freeForm, getOption, jumpToQuestion, openSubmitSheet, paidForm } from './support/examDriver';
import { expect, test } from './support/fixtures';
import { clearStorageFault, failStorageWrites } from './support/storageFaults';

const choiceIndex = freeForm.items.findIndex((item) => item.type === 'choice');
const choiceItem = freeForm.items[choiceIndex];

/** Starts the free form and moves to its first multiple-choice question. */
async function startFreeExam(page) {
    await launchApp(page, { path: '/exams' });
    await getRow(page, freeForm.title).click();
    await getButton(page, 'Start exam').click();
    await jumpToQuestion(page, choiceIndex);
}

async function readSavedSitting(page) {
    return getOpenSitting(await readSavedStore(page));
}

async function readSavedResults(page) {
    return listExamResults(await readSavedProgress(page));
}

async function answerItems(page, items) {
    for (const item of items) {
        await expect(getPrompt(page)).toHaveText(item.prompt);
        await answerItem(page, item);
        await page.getByRole('button', { name: /^(Next|Finish)$/ }).click();
    }
}

test('a whole exam is answered and scored, with a reload in the middle', async ({ page }) => {
    test.slow();
    await launchApp(page, { pro: true });
    await getButton(page, 'Practice exam').click();
    await getRow(page, paidForm.title).click();
    await getButton(page, 'Start exam').click();
    await answerItems(page, paidForm.items.slice(0, 45));

    await expect.poll(async () => (await readSavedSitting(page)).itemIndex).toBe(45);
    await page.clock.fastForward(30 * MINUTE_MS);
    await page.reload();
    await expect(page.getByRole('timer')).toHaveText(/^5\d:\d\d left$/);
    await answerItems(page, paidForm.items.slice(45));

    await getButton(page, 'Submit exam').click();
    await expect(page.getByText('90 of 90 points')).toBeVisible();
    await expect(page.getByLabel(/^Time used: 3\d min$/)).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(getHeading(page, 'Today')).toBeVisible();
});

test('running out of time warns first, then submits the answers so far', async ({ page }) => {
    await startFreeExam(page);
    await answerItem(page, choiceItem);
    await page.clock.fastForward((freeForm.durationMinutes - 4) * MINUTE_MS);
    await expect(page.getByRole('alert')).toHaveText('Less than 5 minutes left.');

    await page.clock.fastForward(4 * MINUTE_MS);
    await expect(page.getByText('Time ran out')).toBeVisible();
    await expect(page.getByLabel('Score: 5%')).toBeVisible();
});

test('an exam that expired while the app was closed shows as a result in Progress', async ({ page }) => {
    await launchApp(page, {
        prepare: async ({ store, clock }) => {
            clock.advanceBy(-DAY_MS);
            await startAnsweredSitting(store, freeForm);
        },
    });
    await openTab(page, 'Progress');
    await getRow(page, `${freeForm.title}Feb 28`).click();
    await expect(page.getByText('Time ran out')).toBeVisible();
    expect(await readSavedResults(page)).toHaveLength(1);
});

test('setting the clock back adds no time', async ({ page }) => {
    await startFreeExam(page);
    await page.clock.setSystemTime(TEST_START_TIME - HOUR_MS);
    await expect.poll(async () => (await readSavedSitting(page)).timer.deadline).toBeLessThan(TEST_START_TIME);
    await page.clock.fastForward(10 * MINUTE_MS);
    await expect(page.getByRole('timer')).toHaveText(/^\d:\d\d left$/);
});

test('an answered question shows neither its objective nor any feedback', async ({ page }) => {
    await startFreeExam(page);
    await answerItem(page, choiceItem);
    await expect(getOption(page, choiceItem, choiceItem.correctIndex)).toBeChecked();
    await expect(page.getByRole('main')).not.toContainText(choiceItem.explanation);
    await expect(page.getByRole('main')).not.toContainText(choiceItem.objectiveId);
    await expect(page.getByRole('main')).not.toContainText(getObjective(bank, choiceItem.objectiveId).title);
});

test('the keys answer, flag and move, and the grid shows the outcome', async ({ page }) => {
    await startFreeExam(page);
    await page.keyboard.type('2fnnp');
    await getButton(page, 'All questions').click();
    await expect(getButton(page, `Question ${choiceIndex + 1}, Answered, Flagged`)).toBeVisible();
    await expect(getButton(page, `Question ${choiceIndex + 2}, Unanswered, Current`)).toBeVisible();
});

test('submitting early counts the unfinished questions and leads to the first', async ({ page }) => {
    await startFreeExam(page);
    await answerItem(page, choiceItem);
    await openSubmitSheet(page);
    await getRow(page, '19 unfinished questions').click();
    await expect(getPrompt(page)).toHaveText(freeForm.items[0].prompt);
});

test('Back from a new result returns to the exam list', async ({ page }) => {
    await startFreeExam(page);
    await openSubmitSheet(page);
    await getButton(page, 'Submit exam').click();
    await expect(page.getByLabel('Score: 0%')).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(getHeading(page, 'Your results')).toBeVisible();
});

test('an exam that was left resumes where it was', async ({ page }) => {
    await startFreeExam(page);
    await answerItem(page, choiceItem);
    await getButton(page, 'Exit').click();
    await getButton(page, 'Leave for now').click();
    await getButton(page, 'Resume').click();
    await expect(getOption(page, choiceItem, choiceItem.correctIndex)).toBeChecked();
});

test('a discarded attempt leaves neither a sitting nor a result', async ({ page }) => {
    await startFreeExam(page);
    await getButton(page, 'Exit').click();
    await getButton(page, 'Discard attempt').click();
    await getButton(page, 'Discard').click();
    await expect(getHeading(page, 'Practice exams')).toBeVisible();
    expect(await readSavedSitting(page)).toBeNull();
    expect(await readSavedResults(page)).toEqual([]);
});

test('another form starts only after the open exam is ended', async ({ page }) => {
    const prepare = ({ store }) => startAnsweredSitting(store, freeForm);
    await launchApp(page, { path: `/exam/${paidForm.id}`, pro: true, prepare });
    await expect(getButton(page, 'Start exam')).toBeDisabled();
    await getButton(page, 'End it').click();
    await getButton(page, 'Submit it').click();
    await getButton(page, 'Start exam').click();
    await expect(getPrompt(page)).toHaveText(paidForm.items[0].prompt);
    expect(await readSavedResults(page)).toMatchObject([{ formId: freeForm.id }]);
});

test('a failed save is shown and can be repeated', async ({ page }) => {
    await startFreeExam(page);
    await failStorageWrites(page);
    await answerItem(page, choiceItem);
    await expect(page.getByRole('alert')).toContainText('Your latest answers were not saved');

    await clearStorageFault(page);
    await getButton(page, 'Try again').click();
    await expect(page.getByRole('alert')).toBeHidden();
    await page.reload();
    await expect(getOption(page, choiceItem, choiceItem.correctIndex)).toBeChecked();
});

test('a failed submit closes its sheet and can be repeated', async ({ page }) => {
    await startFreeExam(page);
    await openSubmitSheet(page);
    await failStorageWrites(page);
    await getButton(page, 'Submit exam').click();
    await expect(page.getByRole('alert')).toContainText('The exam was not submitted');

    await clearStorageFault(page);
    await getButton(page, 'Try again').click();
    await expect(getHeading(page, 'Your result')).toBeVisible();
});

test('a result that cannot be saved at the deadline is reported, and saved once storage works', async ({ page }) => {
    await startFreeExam(page);
    await failStorageWrites(page);
    await answerItem(page, choiceItem);
    await page.clock.fastForward(HOUR_MS);
    await expect(page.getByText('Your result was not saved yet')).toBeVisible();

    await clearStorageFault(page);
    await expect(page.getByLabel('Score: 5%')).toBeVisible();
});
