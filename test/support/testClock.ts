export const TEST_START_TIME = Date.parse('2027-03-01T12:00:00Z');

/** A Clock that moves only when told to. Tests may assign `timestamp` and `utcOffsetMinutes`. */
export function createTestClock(timestamp = TEST_START_TIME, utcOffsetMinutes = 0) {
    const clock = {
        timestamp,
        utcOffsetMinutes,
        now: () => clock.timestamp,
        getUtcOffsetMinutes: (_timestamp: number) => clock.utcOffsetMinutes,
        subscribe: () => () => {},
        advanceBy: (durationMs: number) => {
            clock.timestamp += durationMs;
        },
    };
    return clock;
}
