import { REPORTS_RECORD, saveReport } from '../../lib/reports/reports';
import { MINUTE_MS } from '../../lib/util/time';
import { getButton, getHeading, launchApp, readSavedStore } from './support/appDriver';
import { downloadFile } from './support/browserDriver';
import { freeCards, getCardRow, lockedCard, runCardAction } from './support/cardDriver';
import { expect, test } from './support/fixtures';
import { clearStorageFault, failStorageWrites } from './support/storageFaults';

const NOTE = 'Options 1 and 3 both fit.';
const [firstCard, secondCard] = freeCards;

function getNoteField(page) {
    return page.getByRole('textbox', { name: 'Note' });
}

async function openReportForm(page) {
    await launchApp(page, { path: `/study?cards=${firstCard.id}` });
    await runCardAction(page, 'Report');
}

async function fillReportForm(page) {
    await openReportForm(page);
    await page.getByRole('radio', { name: 'Ambiguous' }).click();
    await getNoteField(page).fill(NOTE);
}

async function launchWithReports(page, cards, path = '/reports') {
    await launchApp(page, {
        path,
        prepare: async ({ store, clock }) => {
            for (const card of cards) {
                await saveReport(store, card, { reason: 'typo', note: `Note on ${card.id}.` });
                clock.advanceBy(MINUTE_MS);
            }
        },
    });
}

async function readSharedText(page, buttonName) {
    return String(await downloadFile(getButton(page, buttonName)));
}

async function readSavedReports(page) {
    return (await readSavedStore(page)).getRecord(REPORTS_RECORD);
}

test('a report is stored with its card, reason, note and content version', async ({ page }) => {
    await fillReportForm(page);
    await getButton(page, 'Save report').dblclick();
    await expect(getHeading(page, 'Report saved')).toBeVisible();
    expect(await readSavedReports(page)).toMatchObject([
        { cardId: firstCard.id, reason: 'ambiguous', note: NOTE, contentVersion: firstCard.contentVersion },
    ]);
});

test('a report can be shared as soon as it is saved', async ({ page }) => {
    await fillReportForm(page);
    await getButton(page, 'Save report').click();
    expect(await readSharedText(page, 'Share report')).toContain(`Reason: Ambiguous\nNote: ${NOTE}`);
});

test('a report needs a reason', async ({ page }) => {
    await openReportForm(page);
    await getButton(page, 'Save report').click();
    await expect(page.getByRole('alert')).toHaveText('Choose a reason.');
    expect(await readSavedReports(page)).toEqual([]);
});

test('a note stops at 500 characters', async ({ page }) => {
    await openReportForm(page);
    await getNoteField(page).fill('x'.repeat(600));
    await expect(page.getByText('500 of 500 characters')).toBeVisible();
    await expect(getNoteField(page)).toHaveValue('x'.repeat(500));
});

test('the backdrop asks before a note is lost, and the note can be kept', async ({ page }) => {
    await fillReportForm(page);
    await getButton(page, 'Close').click();
    await getButton(page, 'Keep editing').click();
    await expect(getNoteField(page)).toHaveValue(NOTE);
});

test('a discarded report is not stored', async ({ page }) => {
    await fillReportForm(page);
    await page.keyboard.press('Escape');
    await getButton(page, 'Discard').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    expect(await readSavedReports(page)).toEqual([]);
});

test('a failed save keeps the note and can be retried', async ({ page }) => {
    await fillReportForm(page);
    await failStorageWrites(page);
    await getButton(page, 'Save report').click();
    await expect(page.getByRole('alert')).toContainText('Your report was not saved');
    await clearStorageFault(page);
    await getButton(page, 'Save report').click();
    await expect(getHeading(page, 'Report saved')).toBeVisible();
    expect(await readSavedReports(page)).toMatchObject([{ note: NOTE }]);
});

test('a note survives when its row leaves the list’s render window', async ({ page }) => {
    await page.setViewportSize({ width: 390, height: 1600 });
    await launchApp(page, { path: '/search' });
    await getButton(getCardRow(page, freeCards[9]), 'Card options').click();
    await getButton(page, 'Report').click();
    await getNoteField(page).fill(NOTE);
    await expect(getCardRow(page, freeCards[15])).toBeVisible();
    await page.setViewportSize({ width: 390, height: 420 });
    await expect(getCardRow(page, freeCards[15])).toBeHidden();
    await expect(getNoteField(page)).toHaveValue(NOTE);
});

test('Settings opens the stored reports, newest first', async ({ page }) => {
    await launchWithReports(page, [firstCard, secondCard], '/settings');
    await page.getByRole('button', { name: 'Card reports' }).click();
    await expect(page.getByTestId('report')).toContainText([secondCard.prompt, firstCard.prompt]);
});

test('all reports are shared as one file', async ({ page }) => {
    await launchWithReports(page, [firstCard, secondCard]);
    const sharedText = await readSharedText(page, 'Share all 2 reports');
    expect(sharedText.match(/(?<=Card ID: ).*/g)).toEqual([secondCard.id, firstCard.id]);
});

test('a report is deleted after a confirmation', async ({ page }) => {
    await launchWithReports(page, [firstCard]);
    await getButton(page, 'Delete report').click();
    await getButton(page, 'Delete').click();
    await expect(getHeading(page, 'No reports')).toBeVisible();
    expect(await readSavedReports(page)).toEqual([]);
});

test('a report of a locked card neither shows nor shares the card’s text', async ({ page }) => {
    await launchWithReports(page, [lockedCard]);
    await expect(page.getByTestId('report')).toContainText('locked domain');
    await expect(page.getByTestId('report')).not.toContainText(lockedCard.prompt);
    expect(await readSharedText(page, 'Share report')).not.toContain(lockedCard.prompt);
});
