import type { PurchaseService } from '../lib/purchase/purchaseService';
import type { MutableObservable } from '../lib/util/observable';

export interface LocalStoreState {
    storeBehavior: 'succeed' | 'cancel' | 'refuse' | 'offline';
    isOwned: boolean;
}

/** A stand-in for the app store, with a fixed price and the behavior that `state` selects. */
export function createLocalPurchaseService(state: MutableObservable<LocalStoreState>): PurchaseService {
    function assertReachable(): void {
        if (state.getState().storeBehavior === 'offline') {
            throw new Error('The store cannot be reached.');
        }
    }

    async function checkOwnership(): Promise<boolean> {
        assertReachable();
        return state.getState().isOwned;
    }

    return {
        restore: checkOwnership,
        isOwned: checkOwnership,
        getPrice: async () => {
            assertReachable();
            return '$19.99';
        },
        buy: async () => {
            assertReachable();
            const { storeBehavior } = state.getState();
            if (storeBehavior === 'refuse') {
                throw new Error('Your payment method was declined.');
            }
            if (storeBehavior === 'cancel') {
                return 'cancelled';
            }
            state.updateState({ isOwned: true });
            return 'success';
        },
    };
}
