import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useUserStore } from '../contexts/UserStoreContext';
import { getOpenSitting, reconcileStoredSitting, type Sitting } from '../lib/exam/sitting';
import { SECOND_MS } from '../lib/util/time';
import { useFocusedStore } from './useFocusedStore';

/** The exam in progress, for a screen other than the exam's own. It is submitted when its time is up. */
export function useOpenSitting(): Sitting | null {
    const store = useUserStore();
    useFocusEffect(
        useCallback(() => {
            // After a failed write the sitting stays open: the next tick retries, and opening it shows the failure.
            const reconcileSitting = (): void => void reconcileStoredSitting(store).catch(() => undefined);
            reconcileSitting();
            const intervalId = setInterval(reconcileSitting, SECOND_MS);
            return () => clearInterval(intervalId);
        }, [store]),
    );
    return useFocusedStore(store.subscribe, () => getOpenSitting(store));
}
