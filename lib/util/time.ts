export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Clock {
    /** Epoch milliseconds. */
    now(): number;
    /** The device's offset at `timestamp`, positive east of Greenwich. */
    getUtcOffsetMinutes(timestamp: number): number;
    /** Calls `listener` when the time may have jumped, for example on return from the background. */
    subscribe(listener: () => void): () => void;
}
