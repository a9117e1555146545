import { getObjective } from '../../lib/content/lookups';
import { getAnswerKey } from '../../lib/exam/scoring';
import { bank } from '../support/builtContent';
import { completeExam } from '../support/examFixtures';
import { getButton, getHeading, getPrompt, getRow, getShownCard, launchApp } from './support/appDriver';
import { freeForm } from './support/examDriver';
import { expect, test } from './support/fixtures';

const missedItem = freeForm.items.findLast((item) => item.type === 'choice');
const wrongIndex = (missedItem.correctIndex + 1) % missedItem.options.length;

function missOneQuestion(item) {
    return item.id === missedItem.id ? [wrongIndex] : getAnswerKey(item);
}

async function openResult(page, form = freeForm) {
    await launchApp(page, { path: '/exams', prepare: ({ store }) => completeExam(store, form, missOneQuestion) });
    await getRow(page, '95%').click();
}

test('an expanded domain shows the points of each objective', async ({ page }) => {
    await openResult(page);
    await getRow(page, `1 ${bank.domains[0].title}`).click();
    for (const objectiveId of new Set(freeForm.items.map((item) => item.objectiveId))) {
        const itemCount = freeForm.items.filter((item) => item.objectiveId === objectiveId).length;
        const expectedPoints = objectiveId === missedItem.objectiveId ? itemCount - 1 : itemCount;
        const row = getRow(page, `${objectiveId} ${getObjective(bank, objectiveId).title}`);
        await expect(row).toContainText(`${expectedPoints} of ${itemCount} points`);
    }
});

test('a missed question is explained beside the answer given', async ({ page }) => {
    await openResult(page);
    await getRow(page, 'Missed questions').click();
    await expect(page.getByTestId('option-correct')).toContainText(missedItem.explanation);
    await expect(page.getByTestId('option-incorrect')).toContainText(missedItem.optionNotes[wrongIndex]);
});

test('the review explains every question', async ({ page }) => {
    await openResult(page);
    await getRow(page, 'All questions').click();
    for (const item of freeForm.items) {
        await expect(page.getByText(item.explanation)).toBeVisible();
        await page.getByRole('button', { name: /^(Next|Done)$/ }).click();
    }
    await expect(getHeading(page, 'Your result')).toBeVisible();
});

test('the weak objectives open a study session on their cards', async ({ page }) => {
    await openResult(page);
    await getButton(page, 'Study weak objectives').click();
    expect((await getShownCard(page)).objectiveId).toBe(missedItem.objectiveId);
});

const olderItems = freeForm.items.map((item) => (item === missedItem ? { ...item, prompt: 'An older prompt' } : item));

for (const [change, olderForm] of [
    ['was rewritten', { ...freeForm, items: olderItems }],
    ['was removed with its form', { ...freeForm, id: 'removed-form' }],
]) {
    test(`a question that ${change} keeps its score and is marked as changed`, async ({ page }) => {
        await openResult(page, olderForm);
        await expect(page.getByLabel('Score: 95%')).toBeVisible();
        await getRow(page, 'Missed questions').click();
        await expect(getHeading(page, 'This question has changed')).toBeVisible();
        await expect(getPrompt(page)).toHaveCount(0);
    });
}

test('Progress labels only the retake', async ({ page }) => {
    await launchApp(page, {
        path: '/progress',
        prepare: async ({ store }) => {
            await completeExam(store, freeForm, missOneQuestion);
            await completeExam(store, freeForm);
        },
    });
    await expect(getRow(page, freeForm.title)).toHaveText([/PMRetake100%$/, /PM95%$/]);
});
