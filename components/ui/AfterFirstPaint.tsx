import { useDeferredValue, type ReactNode } from 'react';

interface AfterFirstPaintProps {
    children: ReactNode;
}

/** Mounts `children` in a background render, so that the screen opens sooner. For content below the fold. */
export function AfterFirstPaint({ children }: AfterFirstPaintProps): ReactNode {
    const isReady = useDeferredValue(true, false);
    return isReady ? children : null;
}
