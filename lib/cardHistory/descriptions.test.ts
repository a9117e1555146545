import { expect, test } from 'vitest';
import { createReviewState } from '../../test/support/planFixtures';
import { createTestClock } from '../../test/support/testClock';
import { AGAIN, GOOD } from '../scheduling/grade';
import { getStudyTime } from '../scheduling/studyDay';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../util/time';
import { describeDue, describeInterval, describeRecall } from './descriptions';

const time = getStudyTime(createTestClock());

test.each([
    [10 * MINUTE_MS, 'Due in 10 minutes'],
    [4 * DAY_MS, 'Due in 4 days'],
    [-HOUR_MS, 'Due now'],
    [-DAY_MS, 'Overdue by 1 day'],
])('a due time %d ms away reads "%s"', (offsetMs, expectedText) => {
    expect(describeDue({ due: time.now + offsetMs }, time)).toBe(expectedText);
});

test.each([
    [2, 'Due in 2 days'],
    [0, 'Due now'],
    [-1, 'Overdue by 1 day'],
])('after DST ends, a review card due in %d days reads "%s"', (dueInDays, expectedText) => {
    const winterTime = { ...time, utcOffsetMinutes: -60 };
    expect(describeDue(createReviewState({ reviewedDaysAgo: 10, dueInDays }), winterTime)).toBe(expectedText);
});

test.each([
    [0, 'very likely'],
    [2, 'fading'],
    [6, 'easily miss'],
    [30, 'probably forgotten'],
])('recall after %d days at a stability of 1 reads "%s"', (elapsedDays, expectedText) => {
    const cardState = { stability: 1, lastGrade: GOOD, lastReview: time.now - elapsedDays * DAY_MS };
    expect(describeRecall(cardState, time.now)).toContain(expectedText);
});

test('a card that was just missed is not described as known', () => {
    expect(describeRecall({ stability: 0.2, lastGrade: AGAIN, lastReview: time.now }, time.now)).toContain('missed');
});

test.each([
    [{ state: 'learning', lastReview: 0, due: 10 * MINUTE_MS }, '10 minutes'],
    [{ state: 'review', scheduledDays: 1 }, '1 day'],
])('the interval of %o reads "%s"', (cardState, expectedText) => {
    expect(describeInterval(cardState)).toBe(expectedText);
});
