import { ENTITLEMENT_RECORD } from '../purchase/entitlement';
import {
    computeUpdatedAt,
    DEFAULT_SYNCED_SETTINGS,
    SETTINGS_RECORD,
    SYNCED_FIELDS,
    type Settings,
} from '../settings/settings';
import { removeKeysWithPrefix } from '../storage/keyValueStore';
import {
    ACCOUNT_RECORD,
    computeAddedAt,
    getSignedInAccount,
    isDroppedByReset,
    SYNC_STATE_RECORD,
    type ResetScope,
    type SyncState,
} from '../sync/syncState';
import { QUARANTINE_KEY_PREFIX } from './quarantine';
import { DEVICE_ID_RECORD, type StoreWriter, type UserStore } from './userStore';

const RETAINED_RECORDS = [ENTITLEMENT_RECORD, DEVICE_ID_RECORD, SYNC_STATE_RECORD, SETTINGS_RECORD];
const STATE_WITHOUT_OWNER = SYNC_STATE_RECORD.defaultValue;

/** False until the first pull after sign-in: without the server's time, a reset cannot be ordered against entries. */
export function willResetAllDevices(store: UserStore): boolean {
    return getSignedInAccount(store)?.userId === store.getRecord(SYNC_STATE_RECORD).ownerId;
}

/**
 * Deletes every user record except the entitlement. A signed-in device stays signed in, and its next sync delivers
 * the reset. Any other device forgets the owner, and the account is untouched.
 */
export function resetProgress(store: UserStore): Promise<void> {
    return store.runWrite((writer) => {
        const syncState = willResetAllDevices(store) ? store.getRecord(SYNC_STATE_RECORD) : STATE_WITHOUT_OWNER;
        return runReset(store, writer, syncState, 'everything');
    });
}

/** Removes the current owner's data from this device only, before another account signs in. */
export function removeOwnerData(store: UserStore): Promise<void> {
    return store.runWrite((writer) => runReset(store, writer, STATE_WITHOUT_OWNER, 'account-data'));
}

/** Does the deletions of the saved `unfinishedReset`, if any. Every step can be repeated after a kill. */
export async function finishReset(store: UserStore, writer: StoreWriter): Promise<void> {
    const syncState = store.getRecord(SYNC_STATE_RECORD);
    const scope = syncState.unfinishedReset;
    if (!scope) {
        return;
    }
    await writer.removeEntries((entry) => isDroppedByReset(entry, syncState.resetAt));
    if (scope !== 'entries') {
        await removeKeysWithPrefix(store.storage, QUARANTINE_KEY_PREFIX);
        await writer.saveRecord(SETTINGS_RECORD, createResetSettings(store, scope));
        await writer.removeRecordsExcept(
            getSignedInAccount(store) ? [...RETAINED_RECORDS, ACCOUNT_RECORD] : RETAINED_RECORDS,
        );
    }
    // Without an owner, `resetAt` must not reach the next account that signs in.
    const resetAt = syncState.ownerId === null ? null : syncState.resetAt;
    await writer.saveRecord(SYNC_STATE_RECORD, { ...syncState, resetAt, unfinishedReset: null });
}

async function runReset(store: UserStore, writer: StoreWriter, syncState: SyncState, scope: ResetScope): Promise<void> {
    const entries = await store.readEntries();
    const resetAt = entries.reduce((latest, entry) => Math.max(latest, entry.addedAt), computeAddedAt(store));
    await writer.saveRecord(SYNC_STATE_RECORD, { ...syncState, resetAt, unfinishedReset: scope });
    await finishReset(store, writer);
}

/** The defaults, as an edit of every synced field, so that the next pull does not bring the old values back. */
function createResetSettings(store: UserStore, scope: ResetScope): Settings {
    const current = store.getRecord(SETTINGS_RECORD);
    return {
        ...(scope === 'everything' ? SETTINGS_RECORD.defaultValue : current),
        ...DEFAULT_SYNCED_SETTINGS,
        syncEnabled: current.syncEnabled && getSignedInAccount(store) !== null,
        updatedAt: computeUpdatedAt(store),
        pendingFields: store.getRecord(SYNC_STATE_RECORD).ownerId === null ? [] : SYNCED_FIELDS,
    };
}
