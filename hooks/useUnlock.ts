import { useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';
import { useUserStore } from '../contexts/UserStoreContext';
import { buyUnlock, restoreUnlock, type UnlockResult } from '../lib/purchase/unlock';

export const PURCHASES_UNAVAILABLE_MESSAGE = 'Purchases are not available in this build.';

const UNLOCK_ACTIONS = { buy: buyUnlock, restore: restoreUnlock };

export type UnlockAction = keyof typeof UNLOCK_ACTIONS;

interface UnlockControls {
    pendingAction: UnlockAction | null;
    /** Asks the store and shows the outcome in a toast. Resolves to whether the content is unlocked. */
    requestUnlock(action: UnlockAction): Promise<boolean>;
}

export function useUnlock(): UnlockControls {
    const { purchases } = useServices();
    const store = useUserStore();
    const showToast = useToast();
    const [pendingAction, setPendingAction] = useState<UnlockAction | null>(null);

    async function requestUnlock(action: UnlockAction): Promise<boolean> {
        if (!purchases) {
            showToast(PURCHASES_UNAVAILABLE_MESSAGE);
            return false;
        }
        setPendingAction(action);
        const result = await UNLOCK_ACTIONS[action](store, purchases);
        setPendingAction(null);
        const message = describeUnlockResult(result);
        if (message !== null) {
            showToast(message);
        }
        return result.status === 'unlocked';
    }

    return { pendingAction, requestUnlock };
}

function describeUnlockResult(result: UnlockResult): string | null {
    switch (result.status) {
        case 'unlocked':
            return 'Every domain is unlocked.';
        case 'cancelled':
            return null;
        case 'not-owned':
            return 'No purchase was found for this store account.';
        case 'save-failed':
            return 'You own the unlock, but it was not saved. Free up some storage, then use Restore purchase.';
        case 'store-error':
            return result.reason || 'The store could not finish that. Try again later.';
    }
}
