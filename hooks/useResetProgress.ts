import { useUserStore } from '../contexts/UserStoreContext';
import { resetProgress } from '../lib/journal/reset';

interface ResetControls {
    /** True when the reset also reaches the account's other devices. */
    resetsAllDevices: boolean;
    resetProgress(): Promise<void>;
}

export function useResetProgress(): ResetControls {
    const store = useUserStore();
    return { resetsAllDevices: false, resetProgress: () => resetProgress(store) };
}
