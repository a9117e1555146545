import { getDailyActivity, type Progress } from '../journal/progress';
import type { StudyDay } from '../scheduling/studyDay';
import { createRange } from '../util/collections';
import { sumBy } from '../util/math';

export const RECENT_DAY_COUNT = 30;

export interface DailyCount {
    day: StudyDay;
    count: number;
}

export interface RecentActivity {
    /** Oldest first, ending today. */
    reviewsPerDay: DailyCount[];
    reviewCount: number;
    /** The share passed among each card's first review of a day in the review state. Null without any. */
    retentionRate: number | null;
    /** Days before the first review ever do not count. */
    meanDailyDurationMs: number;
}

/** The figures of the last RECENT_DAY_COUNT study days, `today` included. */
export function computeRecentActivity(progress: Progress, today: StudyDay): RecentActivity {
    const days = createRange(RECENT_DAY_COUNT).map((index) => today - RECENT_DAY_COUNT + 1 + index);
    const activities = days.map((day) => getDailyActivity(progress, day));
    const attemptCount = sumBy(activities, (activity) => activity.retentionAttempts);
    const passCount = sumBy(activities, (activity) => activity.retentionPasses);
    const firstStudyDay = Math.min(today, ...progress.activityByDay.keys());
    const countedDays = days.filter((day) => day >= firstStudyDay);
    return {
        reviewsPerDay: days.map((day, index) => ({ day, count: activities[index].reviews })),
        reviewCount: sumBy(activities, (activity) => activity.reviews),
        retentionRate: attemptCount === 0 ? null : passCount / attemptCount,
        meanDailyDurationMs: sumBy(activities, (activity) => activity.durationMs) / countedDays.length,
    };
}
