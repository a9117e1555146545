import { updateRecord, type UserStore } from '../journal/userStore';
import { ENTITLEMENT_RECORD, type Entitlement } from './entitlement';
import type { PurchaseService } from './purchaseService';

export type UnlockResult =
    | { status: 'unlocked' | 'cancelled' | 'not-owned' | 'save-failed' }
    /** `reason` is the store's own text, and is empty when it gave none. */
    | { status: 'store-error'; reason: string };

/** Never rejects: every outcome is a result. */
export function buyUnlock(store: UserStore, purchases: PurchaseService): Promise<UnlockResult> {
    return purchases
        .buy()
        .then<UnlockResult, UnlockResult>(
            (outcome) => (outcome === 'success' ? saveEntitlement(store, true, 'purchase') : { status: 'cancelled' }),
            createStoreErrorResult,
        );
}

/** Never rejects: every outcome is a result. The store's answer replaces the cache, so it can also lock. */
export function restoreUnlock(store: UserStore, purchases: PurchaseService): Promise<UnlockResult> {
    return purchases.restore().then((isOwned) => saveEntitlement(store, isOwned, 'restore'), createStoreErrorResult);
}

/** The silent launch check for a refund. An unreachable store leaves the cache as it is. */
export async function verifyEntitlement(
    store: UserStore,
    purchases: PurchaseService,
): Promise<'revoked' | 'unchanged'> {
    const cached = store.getRecord(ENTITLEMENT_RECORD);
    if (!cached?.pro) {
        return 'unchanged';
    }
    try {
        const isOwned = await purchases.isOwned();
        return await store.runWrite(async (writer) => {
            // A purchase or restore that finished during the check is the newer answer.
            if (store.getRecord(ENTITLEMENT_RECORD) !== cached) {
                return 'unchanged';
            }
            await writer.saveRecord(ENTITLEMENT_RECORD, { ...cached, pro: isOwned, verifiedAt: store.clock.now() });
            return isOwned ? 'unchanged' : 'revoked';
        });
    } catch {
        return 'unchanged';
    }
}

async function saveEntitlement(store: UserStore, pro: boolean, source: Entitlement['source']): Promise<UnlockResult> {
    try {
        await updateRecord(store, ENTITLEMENT_RECORD, () => ({ pro, source, verifiedAt: store.clock.now() }));
        return { status: pro ? 'unlocked' : 'not-owned' };
    } catch {
        return { status: pro ? 'save-failed' : 'not-owned' };
    }
}

function createStoreErrorResult(error: unknown): UnlockResult {
    return { status: 'store-error', reason: error instanceof Error ? error.message : '' };
}
