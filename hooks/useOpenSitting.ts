import { useUserStore } from '../contexts/UserStoreContext';
import { getOpenSitting, reconcileStoredSitting, type Sitting } from '../lib/exam/sitting';
import { SECOND_MS } from '../lib/util/time';
import { useClockTicks } from './useClockTicks';
import { useFocusedStore } from './useFocusedStore';

/**
 * The exam in progress, for a screen other than the exam's own. It is submitted when its time is up.
 * A sitting of `excludedFormId` is reported as null.
 */
export function useOpenSitting(excludedFormId?: string): Sitting | null {
    const store = useUserStore();
    // After a failed write the sitting stays open: the next tick retries, and opening it shows the failure.
    useClockTicks(SECOND_MS, () => reconcileStoredSitting(store).catch(() => undefined));
    return useFocusedStore(store.subscribe, () => {
        const sitting = getOpenSitting(store);
        return sitting?.formId === excludedFormId ? null : sitting;
    });
}
