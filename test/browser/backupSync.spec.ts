import { completeOnboarding, getButton, getRow, readSavedProgress } from './support/appDriver';
import { expect } from './support/fixtures';
import {
    chooseBackupFile,
    confirmRestore,
    exportBackup,
    openBackupScreen,
    submitReset,
} from './support/settingsDriver';
import { test } from './support/syncFixtures';

async function readCardStates(page) {
    return (await readSavedProgress(page)).cardStates;
}

/** Repeats the sync, because the other device uploads in the background. */
async function expectCardStatesAfterSync(page, expected) {
    await expect(async () => {
        await getRow(page, 'Sync now').click();
        await expect(getRow(page, 'Sync now')).toBeEnabled();
        expect(await readCardStates(page)).toEqual(expected);
    }).toPass();
}

test('export, reset, restore and sync give the same card states on two devices', async ({
    page: phone,
    tablet,
    launchSignedIn,
}) => {
    await launchSignedIn(phone, { reviewCount: 300 });
    await launchSignedIn(tablet);
    const expected = await readCardStates(phone);
    expect(expected.size).toBeGreaterThan(0);
    await expectCardStatesAfterSync(tablet, expected);

    await openBackupScreen(phone);
    const backup = await exportBackup(phone);
    await getButton(phone, 'Back').click();
    await submitReset(phone);
    await completeOnboarding(phone);
    await expectCardStatesAfterSync(tablet, new Map());

    await openBackupScreen(phone);
    await chooseBackupFile(phone, backup);
    await confirmRestore(phone);
    await expectCardStatesAfterSync(tablet, expected);
    await getButton(phone, 'Back').click();
    await expectCardStatesAfterSync(phone, expected);
});
