import type { Progress } from '../journal/progress';
import type { StudyDay } from '../scheduling/studyDay';
import { createRange } from '../util/collections';

const DAYS_PER_WEEK = 7;

/** 1970-01-05. */
const FIRST_MONDAY: StudyDay = 4;

/** Consecutive study days up to today, or up to yesterday while today has no review. */
export function countStreakDays({ activityByDay }: Progress, today: StudyDay): number {
    const lastDay = activityByDay.has(today) ? today : today - 1;
    let dayCount = 0;
    while (activityByDay.has(lastDay - dayCount)) {
        dayCount++;
    }
    return dayCount;
}

export function countLongestStreakDays(progress: Progress): number {
    const streakEndDays = [...progress.activityByDay.keys()].filter((day) => !progress.activityByDay.has(day + 1));
    return Math.max(0, ...streakEndDays.map((day) => countStreakDays(progress, day)));
}

/** The week that contains `day`, from Monday to Sunday. */
export function getWeekDays(day: StudyDay): StudyDay[] {
    const monday = day - ((day - FIRST_MONDAY) % DAYS_PER_WEEK);
    return createRange(DAYS_PER_WEEK).map((offset) => monday + offset);
}
