import { getDailyActivity } from '../journal/progress';
import type { StudyData } from '../study/studyData';
import { clamp, sumBy } from '../util/math';
import { MINUTE_MS } from '../util/time';
import { FINAL_REVIEW_DAY_COUNT } from './examWindow';
import { findActivePlan } from './studyPlan';

/** Final review fills a day up to this multiple of the daily time. */
const FINAL_DAY_RATIO = 1.5;

export interface TimeBudget {
    /** The mean time a day that the user gave. */
    dailyMs: number;
    /** Study time from now to the exam. Lighter days leave more of it for later. */
    remainingMs: number;
}

export function getSpentTodayMs({ progress, time }: StudyData): number {
    return getDailyActivity(progress, time.today).durationMs;
}

/** What is left of the active plan's time; null without an active plan. */
export function findActiveBudget(data: StudyData): TimeBudget | null {
    const plan = findActivePlan(data);
    if (!plan) {
        return null;
    }
    const planDays = [...data.progress.activityByDay].filter(([day]) => day >= plan.startDay);
    return {
        dailyMs: plan.minutesPerDay * MINUTE_MS,
        remainingMs: plan.totalMs - sumBy(planDays, ([, activity]) => activity.durationMs),
    };
}

/**
 * The time for a new plan. Unless `minutesPerDay` went down, time that the active plan has saved carries over,
 * up to what the final review can use.
 */
export function createBudget(data: StudyData, dayCount: number, minutesPerDay: number): TimeBudget {
    const dailyMs = minutesPerDay * MINUTE_MS;
    const baseMs = dailyMs * dayCount - Math.min(getSpentTodayMs(data), dailyMs);
    const activeBudget = findActiveBudget(data);
    if (!activeBudget || dailyMs < activeBudget.dailyMs) {
        return { dailyMs, remainingMs: baseMs };
    }
    const maxCarryOverMs = (FINAL_DAY_RATIO - 1) * dailyMs * Math.min(dayCount, FINAL_REVIEW_DAY_COUNT);
    return { dailyMs, remainingMs: clamp(activeBudget.remainingMs, baseMs, baseMs + maxCarryOverMs) };
}

export function spendBudget(budget: TimeBudget, durationMs: number): TimeBudget {
    return { ...budget, remainingMs: budget.remainingMs - durationMs };
}

/**
 * The time for final review on a day that has taken `spentTodayMs`, which `budget` must already reflect.
 * A review counts for more the nearer the exam is, so later days are filled first.
 */
export function computeFinalReviewMs(budget: TimeBudget, daysUntilExam: number, spentTodayMs: number): number {
    if (daysUntilExam > FINAL_REVIEW_DAY_COUNT) {
        return 0;
    }
    const fullDayMs = FINAL_DAY_RATIO * budget.dailyMs;
    return Math.max(0, Math.min(fullDayMs - spentTodayMs, budget.remainingMs - fullDayMs * (daysUntilExam - 1)));
}
