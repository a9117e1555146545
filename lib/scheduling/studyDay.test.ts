import { expect, test } from 'vitest';
import { gradeCard, openTestStore } from '../../test/support/testStore';
import { stubTimeZone } from '../../test/support/timeZone';
import { GOOD } from './grade';
import { formatStudyDay, getStudyTime, parseStudyDay } from './studyDay';

test.each([
    ['2027-03-14T04:30:00-04:00', '2027-03-14'],
    ['2027-11-07T03:30:00-05:00', '2027-11-06'],
    ['2027-06-01T03:59:59-04:00', '2027-05-31'],
    ['2027-06-01T04:00:00-04:00', '2027-06-01'],
])('%s in New York is study day %s', (timestamp, expectedDay) => {
    const clock = stubTimeZone('America/New_York', timestamp);
    expect(formatStudyDay(getStudyTime(clock).today)).toBe(expectedDay);
});

test('a review keeps its study day after the UTC offset changes', async () => {
    const october = await openTestStore({ clock: stubTimeZone('Europe/Paris', '2026-10-11T04:30:00+02:00') });
    await gradeCard(october.store, 'card', GOOD);

    const november = await openTestStore({
        storage: october.storage,
        clock: stubTimeZone('Europe/Paris', '2026-11-15T12:00:00+01:00'),
    });

    expect([...november.store.getProgress().activityByDay.keys()]).toEqual([parseStudyDay('2026-10-11')]);
});
