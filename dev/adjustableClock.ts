import type { Clock } from '../lib/util/time';
import { devState } from './devState';

/** `clock`, moved by the offset that the dev panel sets. */
export function createAdjustableClock(clock: Clock): Clock {
    return {
        now: () => clock.now() + devState.getState().clockOffsetMs,
        getUtcOffsetMinutes: clock.getUtcOffsetMinutes,
        subscribe: (listener) => {
            const unsubscribers = [clock.subscribe(listener), devState.subscribe(listener)];
            return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
        },
    };
}
