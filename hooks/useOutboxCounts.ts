import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useUserStore } from '../contexts/UserStoreContext';
import { countOutbox, type OutboxCounts } from '../lib/sync/outbox';

/** Null until the journal is read. Counting scans the journal, so it runs only while the screen is focused. */
export function useOutboxCounts(): OutboxCounts | null {
    const store = useUserStore();
    const [counts, setCounts] = useState<OutboxCounts | null>(null);
    useFocusEffect(
        useCallback(() => {
            // The shell reports a journal that cannot be read.
            const refreshCounts = (): void => void countOutbox(store).then(setCounts, () => setCounts(null));
            refreshCounts();
            return store.subscribe(refreshCounts);
        }, [store]),
    );
    return counts;
}
