import { useState } from 'react';
import { useUserStore } from '../contexts/UserStoreContext';
import { countOutbox, type OutboxCounts } from '../lib/sync/outbox';
import { useFocusedListener } from './useFocusedStore';

/** Null until the journal is read. Counting scans the journal, so it runs only while the screen is focused. */
export function useOutboxCounts(): OutboxCounts | null {
    const store = useUserStore();
    const [counts, setCounts] = useState<OutboxCounts | null>(null);
    // The shell reports a journal that cannot be read.
    useFocusedListener(store.subscribe, () => countOutbox(store).then(setCounts, () => setCounts(null)));
    return counts;
}
