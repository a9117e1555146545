import { expect, test } from 'vitest';
import { createTestClock } from '../../test/support/testClock';
import { getStudyTime } from '../scheduling/studyDay';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../util/time';
import { formatDuration, formatTimeUntil } from './durations';

test.each([
    [45 * SECOND_MS, '45 sec'],
    [59.6 * SECOND_MS, '1 min'],
    [59.6 * MINUTE_MS, '1 hr'],
    [65 * MINUTE_MS, '1 hr 5 min'],
])('a duration of %i ms reads "%s"', (durationMs, expected) => {
    expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
    [10 * SECOND_MS, 'in 1 minute'],
    [9 * MINUTE_MS, 'in 9 minutes'],
    [3 * HOUR_MS, 'in 3 hours'],
    [16 * HOUR_MS, 'tomorrow'],
    [64 * HOUR_MS, 'in 3 days'],
])('%i ms after noon reads "%s"', (offsetMs, expected) => {
    const time = getStudyTime(createTestClock());
    expect(formatTimeUntil(time.now + offsetMs, time)).toBe(expected);
});
