import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { gradeCard, openTestStore } from '../../test/support/testStore';
import { NO_ACTIVITY } from '../journal/dailyActivity';
import { EMPTY_PROGRESS } from '../journal/progress';
import { GOOD } from '../scheduling/grade';
import { getStudyDay } from '../scheduling/studyDay';
import { DAY_MS } from '../util/time';
import { countLongestStreakDays, countStreakDays, getWeekDays } from './streak';

describe('countStreakDays', () => {
    it.each([
        ['2027-03-03T00:31:00Z', 2],
        ['2027-03-04T03:59:00Z', 2],
        ['2027-03-04T04:00:00Z', 0],
    ])('after reviews on Monday 20:00 and Wednesday 00:30, the streak at %s is %i', async (timestamp, expected) => {
        const { store, clock } = await openTestStore();
        for (const reviewedAt of ['2027-03-01T20:00:00Z', '2027-03-03T00:30:00Z']) {
            clock.timestamp = Date.parse(reviewedAt);
            await gradeCard(store, 'card', GOOD);
        }
        expect(countStreakDays(store.getProgress(), getStudyDay(Date.parse(timestamp), 0))).toBe(expected);
    });
});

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
