import { resetProgress } from '../journal/reset';
import { SETTINGS_RECORD } from '../settings/settings';
import { forgetOwner, requireToken, saveSignIn, saveSignOut, type SignInGrant } from './account';
import { countOutbox } from './outbox';
import { codeSchema, credentialsSchema, emailSchema } from './protocol/authMessages';
import { parseResponse } from './protocol/parseResponse';
import { createSyncScheduler, type SyncScheduler } from './syncScheduler';
import type { SyncDependencies } from './syncService';

/** What the screens call. This module loads zod, so the app imports it dynamically, when sync is first needed. */
export interface SyncClient extends SyncScheduler {
    /** Returns the normalized value, or null when `text` is not valid. */
    parseEmail(text: string): string | null;
    parseCode(text: string): string | null;
    requestCode(email: string): Promise<void>;
    verifyCode(email: string, code: string): Promise<SignInGrant>;
    /** Removes another account's data, so ask first when `isOwnedByAnotherAccount`. Starts a sync. */
    signIn(grant: SignInGrant): Promise<void>;
    discardGrant(grant: SignInGrant): void;
    /** Works offline, and keeps the local data. */
    signOut(): Promise<void>;
    /** Deletes the account on the server, and keeps the local data. */
    deleteAccount(): Promise<void>;
    /** Syncs only when an entry or a settings edit is waiting. */
    syncUnsentChanges(): Promise<void>;
    resetAllDevices(): Promise<void>;
}

export function createSyncClient(dependencies: SyncDependencies): SyncClient {
    const { store, service, tokenStore } = dependencies;
    const scheduler = createSyncScheduler(dependencies);

    /** Saves the sign-out first, so that no new sync starts while the running one ends. */
    async function endSession(): Promise<void> {
        await saveSignOut(store);
        await scheduler.cancelSync();
    }

    function revokeToken(token: string): void {
        // When the server cannot be reached, the token expires there by itself.
        service.revokeToken(token).catch(() => undefined);
    }

    return {
        ...scheduler,
        parseEmail: (text) => emailSchema.safeParse(text).data ?? null,
        parseCode: (text) => codeSchema.safeParse(text).data ?? null,
        requestCode: (email) => service.requestCode(email),
        verifyCode: async (email, code) => {
            const credentials = parseResponse(credentialsSchema, await service.createToken(email, code));
            return { ...credentials, email };
        },
        signIn: async (grant) => {
            await endSession();
            await saveSignIn(dependencies, grant);
            void scheduler.requestSync();
        },
        discardGrant: (grant) => revokeToken(grant.token),
        signOut: async () => {
            await endSession();
            await requireToken(tokenStore).then(revokeToken, () => undefined);
            await tokenStore.deleteToken();
        },
        deleteAccount: async () => {
            await service.deleteAccount(await requireToken(tokenStore));
            await endSession();
            await forgetOwner(store);
            await tokenStore.deleteToken();
        },
        syncUnsentChanges: async () => {
            const hasSettingsEdits = store.getRecord(SETTINGS_RECORD).pendingFields.length > 0;
            // When the journal cannot be read, the sync runs and reports it.
            const counts = await countOutbox(store).catch(() => null);
            if (hasSettingsEdits || counts?.pending !== 0) {
                await scheduler.requestSync();
            }
        },
        resetAllDevices: async () => {
            // The first sync refreshes the clock offset, which orders the reset against other devices' entries.
            await scheduler.requestSync();
            await resetProgress(store);
            void scheduler.requestSync();
        },
    };
}
