import { ENTITLEMENT_RECORD } from '../purchase/entitlement';
import { removeKeysWithPrefix } from '../storage/keyValueStore';
import { QUARANTINE_KEY_PREFIX } from './quarantine';
import { DEVICE_ID_RECORD, type UserStore } from './userStore';

/** Deletes every user record on this device except the entitlement. */
export function resetProgress(store: UserStore): Promise<void> {
    return store.runWrite(async (writer) => {
        await writer.removeEntries(() => true);
        await removeKeysWithPrefix(store.storage, QUARANTINE_KEY_PREFIX);
        await writer.removeRecordsExcept([ENTITLEMENT_RECORD, DEVICE_ID_RECORD]);
    });
}
