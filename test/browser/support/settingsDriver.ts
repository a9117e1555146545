import { expect } from '@playwright/test';
import { getButton, getRow, openTab } from './appDriver';
import { downloadFile } from './browserDriver';

/** From Settings, opens the Reset sheet and confirms it. */
export async function submitReset(page) {
    await getButton(page, 'Reset progress').click();
    await page.getByRole('textbox', { name: 'Type RESET to confirm' }).fill('RESET');
    await page.getByRole('button', { name: /^Reset (this|every) device$/ }).click();
}

export async function openBackupScreen(page) {
    await openTab(page, 'Settings');
    await getRow(page, 'Backup').click();
}

/** Returns the contents of the downloaded file. */
export function exportBackup(page) {
    return downloadFile(getButton(page, 'Export backup'));
}

/** `file` is a path or the file's contents. */
export async function chooseBackupFile(page, file) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, 'Choose a file').click()]);
    await chooser.setFiles(
        Buffer.isBuffer(file) ? { name: 'backup.json', mimeType: 'application/json', buffer: file } : file,
    );
}

export async function confirmRestore(page) {
    await getButton(page, 'Restore').click();
    await expect(page.getByRole('alert')).toHaveText('Backup restored.', { timeout: 60_000 });
}
