import { expect, test } from 'vitest';
import { throwStorageFailure } from '../../test/support/memoryStorage';
import { throwUnreachable } from '../../test/sync/memoryBackend';
import { createSignedInDevices, syncInOrder } from '../../test/sync/testDevice';
import { getSortedIds, OTHER_EMAIL } from '../../test/sync/wireFixtures';
import { updateSettings } from '../settings/settings';
import { MINUTE_MS } from '../util/time';
import { countUnsentReviews, isOwnedByAnotherAccount } from './account';
import { getSignedInAccount } from './syncState';

test('an unreadable token asks for sign-in, after which the unsent reviews upload', async () => {
    const { backend, phone } = await createSignedInDevices();
    const logs = await phone.gradeCards(30);
    await phone.restart();
    phone.storage.beforeRead = (key) => key === 'token' && throwStorageFailure();
    expect(await phone.sync()).toBe('unauthorized');
    phone.storage.beforeRead = () => {};
    await phone.signIn();
    expect(getSortedIds(backend.accounts[0].rows)).toEqual(getSortedIds(logs));
});

test('signing out revokes the token and keeps the progress', async () => {
    const { backend, phone } = await createSignedInDevices();
    const token = await phone.tokenStore.readToken();
    await phone.gradeCards(2);
    await phone.client.signOut();
    await expect(backend.service.pullLogs(token, null)).rejects.toMatchObject({ code: 'unauthorized' });
    expect(await phone.readEntryIds()).toHaveLength(2);
});

test('signing out works offline', async () => {
    const { backend, phone } = await createSignedInDevices();
    backend.beforeCall = throwUnreachable;
    await phone.client.signOut();
    expect(getSignedInAccount(phone.store)).toBeNull();
    expect(await phone.tokenStore.readToken()).toBeNull();
});

test('signing out discards the reply of a running sync', async () => {
    const { backend, phone, tablet } = await createSignedInDevices();
    await tablet.gradeCards(2);
    await tablet.sync();
    let signOut;
    backend.afterCall = async () => {
        signOut ??= phone.client.signOut();
        await expect.poll(() => phone.getSettings().syncEnabled).toBe(false);
    };
    await phone.sync();
    await signOut;
    expect(await phone.readEntryIds()).toEqual([]);
});

test("another account's data is detected, with its unsent reviews counted", async () => {
    const { phone } = await createSignedInDevices();
    await phone.gradeCards(4);
    await phone.sync();
    await phone.gradeCards(3);
    await phone.client.signOut();
    expect(isOwnedByAnotherAccount(phone.store, await phone.requestGrant())).toBe(false);
    expect(isOwnedByAnotherAccount(phone.store, await phone.requestGrant(OTHER_EMAIL))).toBe(true);
    expect(await countUnsentReviews(phone.store)).toBe(3);
});

test("switching accounts removes the first account's data from this device only", async () => {
    const { backend, phone } = await createSignedInDevices();
    await phone.gradeCards(4);
    await updateSettings(phone.store, { onboarded: true, examDate: '2027-06-01' });
    await phone.sync();
    await phone.signIn(OTHER_EMAIL);
    expect(await phone.readEntryIds()).toEqual([]);
    expect(phone.getSettings()).toMatchObject({ onboarded: true, examDate: null });
    expect(backend.accounts.map(({ rows, resetAt }) => [rows.length, resetAt])).toEqual([
        [4, null],
        [0, null],
    ]);
});

test('a kill at any write of an account switch mixes no data between the accounts', async () => {
    let wasKilled = true;
    for (let writeCount = 0; wasKilled; writeCount++) {
        const { backend, phone } = await createSignedInDevices();
        await phone.gradeCards(4);
        await phone.sync();
        phone.killAfterWrites(writeCount);
        await phone.signIn(OTHER_EMAIL).catch(() => {});
        wasKilled = phone.wasKilled;
        await phone.restart();
        await phone.sync();
        await phone.signIn(OTHER_EMAIL);
        expect(backend.accounts.map(({ rows }) => rows.length)).toEqual([4, 0]);
    }
});

test('after deleting the account, the local progress joins the next account', async () => {
    const { backend, phone } = await createSignedInDevices();
    const logs = await phone.gradeCards(4);
    await phone.sync();
    await phone.client.deleteAccount();
    await phone.signIn(OTHER_EMAIL);
    expect(backend.accounts.map(({ rows }) => getSortedIds(rows))).toEqual([getSortedIds(logs)]);
});

test('a failed account deletion leaves the device signed in', async () => {
    const { backend, phone } = await createSignedInDevices();
    backend.beforeCall = throwUnreachable;
    await expect(phone.client.deleteAccount()).rejects.toMatchObject({ code: 'unreachable' });
    expect(getSignedInAccount(phone.store)).not.toBeNull();
});

test('the same address under a new user id keeps and uploads the local progress', async () => {
    const { backend, phone, tablet } = await createSignedInDevices();
    const logs = await phone.gradeCards(4);
    await syncInOrder(phone, tablet);
    await phone.client.deleteAccount();
    expect(await tablet.sync()).toBe('unauthorized');
    await tablet.signIn();
    expect(getSortedIds(backend.accounts[0].rows)).toEqual(getSortedIds(logs));
});

test("settings edited under a deleted account do not replace the next account's", async () => {
    const { backend, phone, tablet } = await createSignedInDevices();
    await tablet.signIn(OTHER_EMAIL);
    await updateSettings(tablet.store, { examDate: '2027-06-01' });
    await tablet.sync();
    backend.clock.advanceBy(MINUTE_MS);
    await updateSettings(phone.store, { examDate: '2027-09-15' });
    await phone.client.deleteAccount();
    await phone.signIn(OTHER_EMAIL);
    expect(phone.getSettings().examDate).toBe('2027-06-01');
});
