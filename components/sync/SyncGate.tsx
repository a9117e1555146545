import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useServices } from '../../contexts/ServicesContext';

interface SyncGateProps {
    children: ReactNode;
}

/** Guards a sync route that is opened by its address in a build without a server. */
export function SyncGate({ children }: SyncGateProps): ReactNode {
    const hasServer = useServices().sync !== undefined;
    return hasServer ? children : <Redirect href="/settings" />;
}
