import type { Progress } from '../journal/progress';
import type { StudyDay } from '../scheduling/studyDay';

/** Consecutive study days up to today, or up to yesterday while today has no review. */
export function countStreakDays({ activityByDay }: Progress, today: StudyDay): number {
    const lastDay = activityByDay.has(today) ? today : today - 1;
    let dayCount = 0;
    while (activityByDay.has(lastDay - dayCount)) {
        dayCount++;
    }
    return dayCount;
}
