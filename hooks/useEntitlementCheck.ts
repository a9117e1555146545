import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';
import { useUserStore } from '../contexts/UserStoreContext';
import { verifyEntitlement } from '../lib/purchase/unlock';
import { useAfterLaunch } from './useAfterLaunch';

/** Asks the store once per launch whether the unlock is still owned. */
export function useEntitlementCheck(): void {
    const { purchases } = useServices();
    const store = useUserStore();
    const showToast = useToast();
    useAfterLaunch(async () => {
        if (purchases && (await verifyEntitlement(store, purchases)) === 'revoked') {
            showToast('The store no longer lists your purchase, so paid domains are locked. Your progress is kept.');
        }
    });
}
