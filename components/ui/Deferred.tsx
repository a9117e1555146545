import { useDeferredValue, type ReactNode } from 'react';

interface DeferredProps {
    children: ReactNode;
}

/** Mounts and updates `children` in a background render, so that the top of the screen responds first. */
export function Deferred({ children }: DeferredProps): ReactNode {
    return useDeferredValue(children, null);
}
