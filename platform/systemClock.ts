import { AppState } from 'react-native';
import type { Clock } from '../lib/util/time';

export const systemClock: Clock = {
    now: () => Date.now(),
    getUtcOffsetMinutes: (timestamp) => 0 - new Date(timestamp).getTimezoneOffset(),
    subscribe: (listener) => {
        const subscription = AppState.addEventListener('change', listener);
        return () => subscription.remove();
    },
};
