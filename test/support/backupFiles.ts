import { previewRestore } from '../../lib/backup/backupActions';
import { createBackupFile } from '../../lib/backup/exportBackup';
import { setCardStarred, setCardSuspended, undoReview } from '../../lib/journal/actions';
import { saveReport } from '../../lib/reports/reports';
import { AGAIN, EASY, GOOD } from '../../lib/scheduling/grade';
import { updateSettings } from '../../lib/settings/settings';
import { gradeCard, openTestStore } from './testStore';

export function createPickedFile(text) {
    return { name: 'backup.json', sizeBytes: Buffer.byteLength(text), readText: async () => text };
}

export async function exportBackupText(store) {
    return (await createBackupFile(store, () => {})).textParts.join('');
}

export async function restoreBackupText(store, text, options = {}) {
    const preview = await previewRestore(store, createPickedFile(text), () => {});
    await preview.applyBackup({ includeSettings: true, onProgress: () => {}, ...options });
}

/** A store with 3 reviews, 3 events, 1 report and edited settings. */
export async function openPopulatedStore() {
    const fixture = await openTestStore();
    const { store } = fixture;
    await updateSettings(store, { newPerDay: 35, examDate: '2027-06-01' });
    await gradeCard(store, 'alpha', GOOD);
    await gradeCard(store, 'beta', EASY);
    await undoReview(store, (await gradeCard(store, 'beta', AGAIN)).id);
    await setCardStarred(store, 'alpha', true);
    await setCardSuspended(store, 'beta', true);
    await saveReport(
        store,
        { id: 'alpha', contentVersion: 1 },
        { reason: 'typo', note: 'Says “Vigenère” }]\n"twice"' },
    );
    return fixture;
}
