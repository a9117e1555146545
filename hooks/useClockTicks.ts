import { useCallback } from 'react';
import { useServices } from '../contexts/ServicesContext';
import type { Subscribe } from '../lib/util/observable';
import { useFocusedListener } from './useFocusedStore';

/** While the screen is focused, calls `onTick` at once, every `intervalMs`, and when the time may have jumped. */
export function useClockTicks(intervalMs: number, onTick: () => void): void {
    const { clock } = useServices();
    const subscribeToTicks = useCallback<Subscribe>(
        (listener) => {
            const intervalId = setInterval(listener, intervalMs);
            const unsubscribeFromClock = clock.subscribe(listener);
            return () => {
                clearInterval(intervalId);
                unsubscribeFromClock();
            };
        },
        [clock, intervalMs],
    );
    useFocusedListener(subscribeToTicks, onTick);
}
