import { useDeferredValue } from 'react';

/** False in a component's first render, and true from a background render after it. */
export function useHasPainted(): boolean {
    return useDeferredValue(true, false);
}
