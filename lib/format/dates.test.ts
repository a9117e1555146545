import { expect, test } from 'vitest';
import { stubTimeZone } from '../../test/support/timeZone';
import { formatLocalValue, parseLocalValue, serializeLocalValue } from './dates';

test.each([
    ['Asia/Dhaka', '2027-06-01T00:15:00+06:00'],
    ['Etc/GMT+8', '2027-06-01T23:30:00-08:00'],
])('a date picked near midnight in %s is stored and shown as that date', (timeZone, pickedAt) => {
    stubTimeZone(timeZone, pickedAt);
    const stored = serializeLocalValue('date', new Date(pickedAt));
    expect([stored, formatLocalValue('date', stored)]).toEqual(['2027-06-01', 'Jun 1, 2027']);
});

test('a time of day survives a round trip', () => {
    expect(serializeLocalValue('time', parseLocalValue('time', '02:30'))).toBe('02:30');
});
