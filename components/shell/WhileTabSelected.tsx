import { useNavigationState, useRoute } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';

interface WhileTabSelectedProps {
    children: ReactNode;
}

/** Unmounts a tab that holds no input while another tab is selected. Every mounted screen slows each navigation. */
export function WhileTabSelected({ children }: WhileTabSelectedProps): ReactNode {
    const { key } = useRoute();
    return useNavigationState((state) => state.routes[state.index].key === key) ? children : null;
}
