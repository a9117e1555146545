import { countDaysUntilExam } from '../exam/countdown';
import { getStudyDayStart, type StudyTime } from '../scheduling/studyDay';
import type { StudyData } from '../study/studyData';
import { HOUR_MS } from '../util/time';

export const FINAL_REVIEW_DAY_COUNT = 14;

/** Bounds the cost of a simulation. */
export const MAX_PLAN_DAY_COUNT = 365;

/** A study day starts at 04:00. */
const NOON_OFFSET_MS = 8 * HOUR_MS;

/** The study days from today to the day before the exam. Null unless that is from 1 to MAX_PLAN_DAY_COUNT. */
export function countPlanDays({ settings, time }: StudyData): number | null {
    const dayCount = countDaysUntilExam(settings.examDate, time.today);
    return dayCount !== null && dayCount >= 1 && dayCount <= MAX_PLAN_DAY_COUNT ? dayCount : null;
}

/** Noon, `dayOffset` study days from today. Predictions put both sessions and the exam at noon. */
export function getNoonTimestamp(time: StudyTime, dayOffset: number): number {
    return getStudyDayStart(time.today + dayOffset, time.utcOffsetMinutes) + NOON_OFFSET_MS;
}
