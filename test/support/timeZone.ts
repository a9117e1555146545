import { onTestFinished, vi } from 'vitest';

/** Sets the process's time zone for the current test, and returns a Clock in that zone. */
export function stubTimeZone(timeZone, isoTimestamp) {
    vi.stubEnv('TZ', timeZone);
    onTestFinished(() => vi.unstubAllEnvs());
    return {
        now: () => Date.parse(isoTimestamp),
        getUtcOffsetMinutes: (timestamp) => 0 - new Date(timestamp).getTimezoneOffset(),
        subscribe: () => () => {},
    };
}
