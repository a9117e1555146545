import { expect, it } from 'vitest';
import { stubTimeZone } from '../../test/support/timeZone';
import { parseStudyDay } from '../scheduling/studyDay';
import { formatDayLabel } from './studyDays';

it.each(['America/Los_Angeles', 'Pacific/Auckland'])('labels a study day with its own date in %s', (timeZone) => {
    stubTimeZone(timeZone, '2027-03-01T12:00:00Z');
    expect(formatDayLabel(parseStudyDay('2027-03-01'), 'weekdayAndDate')).toBe('Mon, Mar 1');
});
