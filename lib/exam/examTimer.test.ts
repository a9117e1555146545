import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../util/time';
import { advanceTimer, formatRemainingTime, getRemainingMs, hasExpired, startTimer } from './examTimer';

const hourTimer = startTimer(HOUR_MS, DAY_MS);

test('the timer expires at its deadline and not before', () => {
    expect(hasExpired(advanceTimer(hourTimer, DAY_MS + HOUR_MS - 1))).toBe(false);
    expect(hasExpired(advanceTimer(hourTimer, DAY_MS + HOUR_MS))).toBe(true);
});

test('the countdown continues after the clock is set back', () => {
    const afterTenMinutes = advanceTimer(hourTimer, DAY_MS + 10 * MINUTE_MS);
    const afterSetBack = advanceTimer(afterTenMinutes, 0);
    expect(getRemainingMs(advanceTimer(afterSetBack, 5 * MINUTE_MS))).toBe(45 * MINUTE_MS);
});

test('no sequence of clock readings adds time', () => {
    fc.assert(
        fc.property(fc.array(fc.integer({ min: DAY_MS - HOUR_MS, max: DAY_MS + HOUR_MS })), (readings) => {
            let timer = hourTimer;
            for (const now of readings) {
                const nextTimer = advanceTimer(timer, now);
                expect(getRemainingMs(nextTimer)).toBeLessThanOrEqual(getRemainingMs(timer));
                timer = nextTimer;
            }
        }),
    );
});

test.each([
    [90 * MINUTE_MS, '90:00'],
    [65_000, '1:05'],
    [1, '0:01'],
    [0, '0:00'],
])('%i ms is shown as %s', (remainingMs, expected) => {
    expect(formatRemainingTime(remainingMs)).toBe(expected);
});
