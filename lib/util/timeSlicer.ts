import { yieldToEventLoop } from './async';
import type { Clock } from './time';

/** Half a frame at 60 Hz. */
const SLICE_MS = 8;

/** Long work awaits this between small steps. It rejects once the work has been aborted. */
export type YieldIfNeeded = () => Promise<void>;

export function createTimeSlicer(clock: Clock, signal: AbortSignal): YieldIfNeeded {
    let sliceStart = -Infinity;
    return async () => {
        if (Math.abs(clock.now() - sliceStart) >= SLICE_MS) {
            await yieldToEventLoop();
            sliceStart = clock.now();
        }
        if (signal.aborted) {
            throw new Error('The task was aborted by its signal');
        }
    };
}
