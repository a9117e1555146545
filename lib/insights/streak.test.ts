import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { NO_ACTIVITY } from '../journal/dailyActivity';
import { EMPTY_PROGRESS } from '../journal/progress';
import { DAY_MS } from '../util/time';
import { countLongestStreakDays, getWeekDays } from './streak';

describe('countLongestStreakDays', () => {
    it.each([
        [[], 0],
        [[10], 1],
        [[10, 11, 12, 20, 21], 3],
        [[22, 10, 20, 23, 21], 4],
    ])('for study days %j is %i', (days, expected) => {
        const activityByDay = new Map(days.map((day) => [day, { ...NO_ACTIVITY, reviews: 1 }]));
        expect(countLongestStreakDays({ ...EMPTY_PROGRESS, activityByDay })).toBe(expected);
    });
});

describe('getWeekDays', () => {
    it('returns the Monday to Sunday around any day', () => {
        fc.assert(
            fc.property(fc.integer({ min: 10_000, max: 40_000 }), (day) => {
                const week = getWeekDays(day);
                expect(week).toContain(day);
                expect(week.map((weekDay) => new Date(weekDay * DAY_MS).getUTCDay())).toEqual([1, 2, 3, 4, 5, 6, 0]);
            }),
        );
    });
});
