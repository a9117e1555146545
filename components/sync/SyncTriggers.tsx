import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useToast } from '../../contexts/ToastContext';
import { useUserStore } from '../../contexts/UserStoreContext';
import { useIsInSession } from '../../hooks/useIsInSession';
import { useSetting } from '../../hooks/useRecord';
import type { SyncClient } from '../../lib/sync/syncClient';
import type { NetworkMonitor } from '../../lib/sync/syncService';
import { MINUTE_MS } from '../../lib/util/time';

/** Collects a run of edits, such as taps on a stepper, into one sync. */
const CHANGE_DEBOUNCE_MS = 1000;

/** Brings another device's reviews to an app that stays open. */
const POLL_INTERVAL_MS = MINUTE_MS;

interface SyncTriggersProps {
    client: SyncClient;
    networkMonitor: NetworkMonitor;
}

/** While sync is on, syncs at launch, on foreground, on reconnect, after a session or an edit, and when idle. */
export function SyncTriggers({ client, networkMonitor }: SyncTriggersProps): null {
    const store = useUserStore();
    const showToast = useToast();
    const isInSession = useIsInSession();
    const progress = useSyncExternalStore(store.subscribe, store.getProgress);
    const settingsUpdatedAt = useSetting('updatedAt');
    const failure = useSyncExternalStore(client.activity.subscribe, () => client.activity.getState().failure);

    useEffect(() => {
        void client.requestSync();
        const unsubscribeFromReconnect = networkMonitor.subscribeToReconnect(client.requestSync);
        const appStateSubscription = AppState.addEventListener('change', (appState) => {
            if (appState === 'active') {
                void client.requestSync();
            } else if (appState === 'background') {
                // Leaving the app is how many sessions end.
                void client.syncUnsentChanges();
            }
        });
        return () => {
            unsubscribeFromReconnect();
            appStateSubscription.remove();
            void client.cancelSync();
        };
    }, [client, networkMonitor]);

    useEffect(() => {
        if (isInSession) {
            return;
        }
        const timeoutId = setTimeout(client.syncUnsentChanges, CHANGE_DEBOUNCE_MS);
        return () => clearTimeout(timeoutId);
    }, [client, isInSession, progress, settingsUpdatedAt]);

    useEffect(() => {
        // After a failure, the client's own backoff decides when to retry.
        if (isInSession || failure !== null) {
            return;
        }
        const intervalId = setInterval(() => {
            if (AppState.currentState === 'active') {
                void client.requestSync();
            }
        }, POLL_INTERVAL_MS);
        return () => clearInterval(intervalId);
    }, [client, isInSession, failure]);

    useEffect(() => {
        if (failure === 'unauthorized') {
            showToast('Sign in again in Settings to keep syncing.');
        }
    }, [failure, showToast]);

    return null;
}
