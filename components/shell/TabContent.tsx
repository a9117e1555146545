import { useDeferredValue, type ReactNode } from 'react';

/** Home is the most visited tab, and Search holds a query. */
const PERSISTENT_ROUTE_NAMES = ['index', 'search'];

interface TabContentProps {
    routeName: string;
    isSelected: boolean;
    children: ReactNode;
}

/** Unmounts a tab in the background once another is selected, because every mounted screen slows navigation. */
export function TabContent({ routeName, isSelected, children }: TabContentProps): ReactNode {
    const shouldMount = isSelected || PERSISTENT_ROUTE_NAMES.includes(routeName);
    const wasMounted = useDeferredValue(shouldMount);
    return shouldMount || wasMounted ? children : null;
}
