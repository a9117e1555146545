import type { ReactNode } from 'react';
import { useHasPainted } from '../../hooks/useHasPainted';

interface AfterFirstPaintProps {
    children: ReactNode;
}

/** Mounts `children` in a background render, so that the screen opens sooner. For content below the fold. */
export function AfterFirstPaint({ children }: AfterFirstPaintProps): ReactNode {
    return useHasPainted() ? children : null;
}
