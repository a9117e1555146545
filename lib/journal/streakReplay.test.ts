import { expect, test } from 'vitest';
import { gradeCard, openTestStore } from '../../test/support/testStore';
import { countStreakDays } from '../insights/streak';
import { GOOD } from '../scheduling/grade';
import { getStudyDay } from '../scheduling/studyDay';

test.each([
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
