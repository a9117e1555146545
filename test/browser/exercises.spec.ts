import { findNextExercise } from '../../lib/exam/exercises';
import { getAnswerKey, listTableBlanks } from '../../lib/exam/scoring';
import { getButton, getPrompt, getRow, launchApp, readSavedEntries } from './support/appDriver';
import { scaleText } from './support/browserDriver';
import { answerItem, exercises, getOption } from './support/examDriver';
import { expect, test } from './support/fixtures';
import { activateByKeyboard } from './support/inputDriver';
import { clearStorageFault, failStorageWrites } from './support/storageFaults';

const SCREEN_WIDTH = 320;

test.use({ viewport: { width: SCREEN_WIDTH, height: 568 } });

/** Opens the exercise of `type` with the most text. */
async function openLongestExercise(page, type) {
    const [exercise] = exercises
        .filter((candidate) => candidate.type === type)
        .sort((left, right) => JSON.stringify(right).length - JSON.stringify(left).length);
    await launchApp(page, { path: `/exercise/${exercise.id}`, pro: true });
    await expect(getPrompt(page)).toHaveText(exercise.prompt);
    return exercise;
}

async function checkAndExpectScore(page, exercise, wrongCount = 0) {
    const partCount = getAnswerKey(exercise).length;
    await getButton(page, 'Check answers').press('Enter');
    await expect(page.getByRole('status')).toContainText(`${partCount - wrongCount} of ${partCount} correct`);
}

async function clickWithinScreenWidth(control) {
    const { x, width } = await control.boundingBox();
    expect(x + width).toBeLessThanOrEqual(SCREEN_WIDTH);
    await control.click();
}

for (const type of ['match', 'order', 'select', 'table']) {
    test.describe(`an exercise of type ${type}`, () => {
        test('is solved by keyboard', async ({ page }) => {
            const exercise = await openLongestExercise(page, type);
            await answerItem(page, exercise, { activateControl: activateByKeyboard });
            await checkAndExpectScore(page, exercise);
        });

        test('is solved by taps at 320 points with text at 200%', async ({ page }) => {
            await scaleText(page, 2);
            const exercise = await openLongestExercise(page, type);
            await answerItem(page, exercise, { activateControl: clickWithinScreenWidth });
            await checkAndExpectScore(page, exercise);
        });

        test('explains every part', async ({ page }) => {
            const exercise = await openLongestExercise(page, type);
            await answerItem(page, exercise);
            await getButton(page, 'Check answers').click();
            for (const { note } of exercise.entries ??
                exercise.steps ??
                exercise.options ??
                listTableBlanks(exercise)) {
                await expect(page.getByText(note)).toBeVisible();
            }
        });
    });
}

test('moving a step out of a correct order costs two parts', async ({ page }) => {
    const exercise = await openLongestExercise(page, 'order');
    await answerItem(page, exercise);
    await getButton(page, 'Move step 2 up').click();
    await checkAndExpectScore(page, exercise, 2);
});

test('a step that is taken back must be placed again before checking', async ({ page }) => {
    const exercise = await openLongestExercise(page, 'order');
    await answerItem(page, exercise);
    await getButton(page, `Step 1: ${exercise.steps[0].text}`).click();
    await expect(getButton(page, '1 more to go')).toBeDisabled();
});

test('an option beyond the number asked for is refused', async ({ page }) => {
    const exercise = await openLongestExercise(page, 'select');
    const wrongIndex = exercise.options.findIndex((option) => !option.correct);
    await answerItem(page, exercise, { response: [...getAnswerKey(exercise), wrongIndex] });
    await expect(page.getByRole('alert')).toContainText('Clear one first');
    await expect(getOption(page, exercise, wrongIndex)).not.toBeChecked();
});

test('filling a blank scrolls the next one into view', async ({ page }) => {
    await openLongestExercise(page, 'table');
    await page.getByRole('radiogroup').waitFor();
    await page.keyboard.press('1');
    await expect(page.getByRole('radiogroup')).toBeInViewport({ ratio: 1 });
});

test('a filled blank can be changed', async ({ page }) => {
    const exercise = await openLongestExercise(page, 'match');
    await answerItem(page, exercise);
    await getRow(page, exercise.entries[0].text).click();
    await page.getByRole('radio', { checked: false }).first().click();
    await checkAndExpectScore(page, exercise, 1);
});

test('a later blank of a table can show the question again', async ({ page }) => {
    const exercise = await openLongestExercise(page, 'table');
    await page.getByRole('radio').first().click();
    await getButton(page, 'Show the question').click();
    await expect(page.getByRole('dialog')).toContainText(exercise.prompt);
});

test('a score that fails to save is reported and can be saved again', async ({ page }) => {
    const exercise = await openLongestExercise(page, 'select');
    await answerItem(page, exercise);
    await failStorageWrites(page);
    await getButton(page, 'Check answers').click();
    await expect(page.getByRole('alert')).toContainText('Your score was not saved');

    await clearStorageFault(page);
    await getButton(page, 'Save again').click();
    await expect.poll(() => readSavedEntries(page)).toHaveLength(1);
});

test('Try again starts with no answers', async ({ page }) => {
    const exercise = await openLongestExercise(page, 'order');
    await answerItem(page, exercise);
    await getButton(page, 'Check answers').click();
    await getButton(page, 'Try again').click();
    await expect(page.getByRole('button', { name: /^Not placed/ })).toHaveCount(exercise.steps.length);
});

test('an objective opens its exercises in turn and then shows the score', async ({ page }) => {
    const exercise = exercises.find((candidate) => findNextExercise(exercises, candidate));
    await launchApp(page, { path: `/objective/${exercise.objectiveId}`, pro: true });
    await getRow(page, exercise.title).click();
    await answerItem(page, exercise);
    await getButton(page, 'Check answers').click();
    await getButton(page, 'Next exercise').click();
    await expect(getPrompt(page)).toHaveText(findNextExercise(exercises, exercise).prompt);

    await getButton(page, 'Close').click();
    await expect(getRow(page, exercise.title)).toContainText('100%');
});
