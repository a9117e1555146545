import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useSetting } from '../../hooks/useRecord';

interface SyncGateProps {
    children: ReactNode;
}

/** Guards a sync route that is opened by its address before onboarding, or in a build without a server. */
export function SyncGate({ children }: SyncGateProps): ReactNode {
    const hasServer = useServices().sync !== undefined;
    const isOnboarded = useSetting('onboarded');
    if (!isOnboarded) {
        return <Redirect href="/onboarding" />;
    }
    return hasServer ? children : <Redirect href="/settings" />;
}
