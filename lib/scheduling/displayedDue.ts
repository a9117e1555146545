import type { CardState } from './scheduler';
import { getStudyDayStart } from './studyDay';

/**
 * The due time to show at `utcOffsetMinutes`. A review card's `due` is 04:00 in its last log's offset, which after
 * the end of DST is in the study day before the one that it was scheduled for.
 */
export function getDisplayedDue(
    { state, due, lastStudyDay, scheduledDays }: CardState,
    utcOffsetMinutes: number,
): number {
    return state === 'review' ? Math.max(due, getStudyDayStart(lastStudyDay + scheduledDays, utcOffsetMinutes)) : due;
}
