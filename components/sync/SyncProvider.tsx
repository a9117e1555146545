import type { ReactNode } from 'react';

interface SyncProviderProps {
    children: ReactNode;
}

export function SyncProvider({ children }: SyncProviderProps): ReactNode {
    return children;
}
