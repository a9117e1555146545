import { createContext } from 'react';
import type { UserStore } from '../lib/journal/userStore';
import { useRequiredContext } from './requiredContext';

export const UserStoreContext = createContext<UserStore | null>(null);

/** For writes and event handlers. To draw stored data, use the hooks that subscribe to it. */
export function useUserStore(): UserStore {
    return useRequiredContext(UserStoreContext, 'UserStoreContext');
}
