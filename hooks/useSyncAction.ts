import { useState } from 'react';
import { classifyFailure, type SyncFailure } from '../lib/sync/syncError';

interface SyncAction {
    isBusy: boolean;
    failure: SyncFailure | null;
    /** Ignored while another action runs. */
    runAction(action: () => Promise<void>): Promise<void>;
}

/** Tracks a sign-in or account request for the form that started it. */
export function useSyncAction(): SyncAction {
    const [isBusy, setIsBusy] = useState(false);
    const [failure, setFailure] = useState<SyncFailure | null>(null);

    async function runAction(action: () => Promise<void>): Promise<void> {
        if (isBusy) {
            return;
        }
        setIsBusy(true);
        setFailure(null);
        await action().catch((error: unknown) => setFailure(classifyFailure(error)));
        setIsBusy(false);
    }

    return { isBusy, failure, runAction };
}
