import { applyPlan, findLatestPlan } from '../../lib/plan/studyPlan';
import { createPlan, formatDateInDays } from '../support/planFixtures';
import { getButton, getHeading, getRow, launchApp, readSavedProgress, readSavedSettings } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { clearStorageFault, failStorageWrites } from './support/storageFaults';

const settings = { examDate: formatDateInDays(60) };

async function openProposal(page, presetLabel) {
    await launchApp(page, { path: '/plan', pro: true, settings });
    await page.getByRole('radio', { name: presetLabel }).click();
    await getButton(page, 'Make a plan').click();
    await expect(getButton(page, 'Apply plan')).toBeEnabled();
}

async function readProposedValue(page, rowLabel) {
    const label = await page.getByRole('group', { name: `${rowLabel}:` }).getAttribute('aria-label');
    return Number(label.match(/(\d+)%? with this plan/)[1]);
}

function applyWeekOldPlan({ store }) {
    return applyPlan(store, createPlan({ daysUntilExam: 60, ageDays: 7 }), { newPerDay: 26, desiredRetention: 0.8 });
}

test('applying a plan saves the proposed settings', async ({ page }) => {
    await openProposal(page, '45 min');
    const newPerDay = await readProposedValue(page, 'New cards a day');
    const desiredRetention = (await readProposedValue(page, 'Desired retention')) / 100;
    await getButton(page, 'Apply plan').click();

    await expect(getRow(page, 'Exam plan')).toContainText(/On track.*Your plan: 45 minutes a day/);
    expect(await readSavedSettings(page)).toMatchObject({ newPerDay, desiredRetention });
});

test('Readiness shows the recall that the applied plan predicted', async ({ page }) => {
    await openProposal(page, '15 min');
    const recallPercent = await readProposedValue(page, 'Recall on exam day');
    await getButton(page, 'Apply plan').click();
    await expect(getHeading(page, 'Today')).toBeVisible();

    await page.goto('/progress');
    await expect(page.getByRole('group', { name: `Exam day, on your plan: ${recallPercent}%` })).toBeVisible();
});

test('a second press during the save applies no second plan', async ({ page }) => {
    await openProposal(page, '30 min');
    await getButton(page, 'Apply plan').evaluate((button) => {
        button.click();
        button.click();
    });
    await expect(getHeading(page, 'Today')).toBeVisible();
    expect((await readSavedProgress(page)).otherEvents).toHaveLength(1);
});

test('a plan whose save fails can be applied again', async ({ page }) => {
    await openProposal(page, '30 min');
    await failStorageWrites(page);
    await getButton(page, 'Apply plan').click();
    await expect(page.getByText('That change was not saved')).toBeVisible();

    await clearStorageFault(page);
    await getButton(page, 'Apply plan').click();
    await expect(getRow(page, 'Exam plan')).toContainText('Your plan: 30 minutes a day');
});

test('leaving a proposal saves nothing', async ({ page }) => {
    await openProposal(page, '30 min');
    await getButton(page, 'Change time').click();

    await expect(getButton(page, 'Make a plan')).toBeVisible();
    expect(await readSavedSettings(page)).toMatchObject({ newPerDay: 20, desiredRetention: 0.9 });
    expect(findLatestPlan(await readSavedProgress(page))).toBeNull();
});

test('a proposal names its heavier days', async ({ page }) => {
    await openProposal(page, '30 min');
    await expect(page.getByText(/\d+ days run over 30 minutes/)).toBeInViewport();
});

test('a proposal with too little time offers the minutes that are enough', async ({ page }) => {
    await openProposal(page, '15 min');
    await expect(page.getByText(/^15 minutes a day is not enough/)).toBeVisible();

    await page.getByRole('button', { name: /^Try \d+ minutes a day/ }).click();
    await expect(page.getByText(/minutes a day is enough to cover every card/)).toBeVisible();
});

test('tapping a chart changes its readout', async ({ page }) => {
    await openProposal(page, '30 min');
    const panel = page.getByRole('group', { name: 'Estimated recall', exact: true });
    const examDayReadout = await panel.getByText(/^This plan:/).textContent();

    await panel.getByRole('img', { name: /^Line chart/ }).click({ position: { x: 120, y: 80 } });
    await expect(panel.getByText(/^This plan:/)).not.toHaveText(examDayReadout);
});

test('a plan for an exam tomorrow draws both charts', async ({ page }) => {
    await launchApp(page, { path: '/plan', settings: { examDate: formatDateInDays(1) } });
    await getButton(page, 'Make a plan').click();

    await expect(page.getByRole('img', { name: /^Line chart/ })).toHaveCount(2);
    expect(await page.locator('#root').innerHTML()).not.toContain('NaN');
});

for (const [situation, examDate, expectedMessage] of [
    ['is not set', null, 'Add your exam date'],
    ['is today', formatDateInDays(0), 'no study days left to plan'],
    ['has passed', formatDateInDays(-3), 'Choose a new exam date'],
    ['is over a year away', formatDateInDays(400), 'once your exam is within a year'],
]) {
    test(`planning is unavailable, with a reason, when the exam date ${situation}`, async ({ page }) => {
        await launchApp(page, { path: '/plan', settings: { examDate } });
        await expect(getButton(page, 'Make a plan')).toBeDisabled();
        await expect(page.getByRole('main')).toContainText(expectedMessage);
    });
}

test('Home prompts an update of a week-old plan', async ({ page }) => {
    await launchApp(page, { pro: true, settings, prepare: applyWeekOldPlan });
    await page.getByRole('button', { name: /Update your plan/ }).click();
    await expect(getButton(page, 'Update plan')).toBeEnabled();
});

test('a plan can be removed', async ({ page }) => {
    await launchApp(page, { path: '/plan', pro: true, settings, prepare: applyWeekOldPlan });
    await getButton(page, 'Remove plan').click();

    await expect(getButton(page, 'Make a plan')).toBeVisible();
    expect(findLatestPlan(await readSavedProgress(page))).toBeNull();
});
