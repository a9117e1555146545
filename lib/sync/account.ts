import { isReviewLog } from '../journal/entries';
import { finishReset, removeOwnerData } from '../journal/reset';
import { updateRecord, type UserStore } from '../journal/userStore';
import { updateSettings } from '../settings/settings';
import type { Credentials } from './protocol/authMessages';
import { SyncError } from './syncError';
import type { SyncDependencies, TokenStore } from './syncService';
import { ACCOUNT_RECORD, SYNC_STATE_RECORD } from './syncState';

/** A verified code, before anything on the device has changed. */
export interface SignInGrant extends Credentials {
    email: string;
}

/** A token that cannot be read asks for sign-in, as an expired one does. Neither deletes anything. */
export async function requireToken(tokenStore: TokenStore): Promise<string> {
    const token = await tokenStore.readToken().catch(() => null);
    if (token === null) {
        throw new SyncError('unauthorized', 'The token is missing or cannot be read');
    }
    return token;
}

/** True when signing in with `grant` removes the local data. The same address under a new `userId` keeps it. */
export function isOwnedByAnotherAccount(store: UserStore, grant: SignInGrant): boolean {
    const { ownerId } = store.getRecord(SYNC_STATE_RECORD);
    return ownerId !== null && ownerId !== grant.userId && store.getRecord(ACCOUNT_RECORD)?.email !== grant.email;
}

export async function countUnsentReviews(store: UserStore): Promise<number> {
    const entries = await store.readEntries();
    return entries.filter((entry) => isReviewLog(entry) && entry.syncStatus !== 'acknowledged').length;
}

/** The device must be signed out. The account is saved last, so a kill never pairs a token with another's data. */
export async function saveSignIn({ store, tokenStore }: SyncDependencies, grant: SignInGrant): Promise<void> {
    await tokenStore.saveToken(grant.token);
    if (isOwnedByAnotherAccount(store, grant)) {
        await removeOwnerData(store);
    } else if (store.getRecord(SYNC_STATE_RECORD).ownerId !== grant.userId) {
        await forgetOwner(store);
    }
    await updateSettings(store, { syncEnabled: true });
    await updateRecord(store, ACCOUNT_RECORD, () => ({ userId: grant.userId, email: grant.email, isSignedIn: true }));
}

/** The data keeps its owner, so unsent entries upload when the same account signs in again. */
export async function saveSignOut(store: UserStore): Promise<void> {
    await updateRecord(store, ACCOUNT_RECORD, (account) => account && { ...account, isSignedIn: false });
    await updateSettings(store, { syncEnabled: false });
}

/** Leaves the local data with no owner. The first pull of the next account marks all of it unsent. */
export function forgetOwner(store: UserStore): Promise<void> {
    return store.runWrite(async (writer) => {
        await finishReset(store, writer);
        await writer.saveRecord(SYNC_STATE_RECORD, SYNC_STATE_RECORD.defaultValue);
        await writer.saveRecord(ACCOUNT_RECORD, null);
    });
}
