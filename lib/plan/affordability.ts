import { DESIRED_RETENTION_RANGE } from '../settings/settings';
import type { StudyData } from '../study/studyData';
import { MINUTE_MS } from '../util/time';
import type { YieldIfNeeded } from '../util/timeSlicer';
import { forecastScenario, overrideSettings } from './examForecast';
import { computePace } from './pace';
import { StudySimulation } from './simulation';
import type { PlanSettings } from './studyPlan';
import { getSpentTodayMs, type TimeBudget } from './timeBudget';

/** What stays fixed while the planner varies the settings. */
export interface PlanSearch {
    data: StudyData;
    dayCount: number;
    budget: TimeBudget;
    yieldIfNeeded: YieldIfNeeded;
}

/** Binary search up to `maximum`. Returns -1 when not even a limit of 0 fits the budget. */
export async function findHighestAffordableLimit(
    search: PlanSearch,
    desiredRetention: number,
    maximum: number,
): Promise<number> {
    const requiredLimit = computePace(search.data, search.dayCount).all.requiredNewPerDay ?? Infinity;
    let low = -1;
    let high = maximum;
    while (low < high) {
        const newPerDay = Math.floor((low + high + 1) / 2);
        const fit = await classifyBudgetFit(search, { newPerDay, desiredRetention });
        // Long days at the start are accepted in order to reach every card, but not in order to finish early.
        if (fit === 'withinBudget' || (fit === 'frontLoaded' && newPerDay <= requiredLimit)) {
            low = newPerDay;
        } else {
            high = newPerDay - 1;
        }
    }
    return low;
}

/** The minutes a day that reach every card at the lowest retention; null when no allowed limit does. */
export async function estimateRequiredMinutes({ data, dayCount, yieldIfNeeded }: PlanSearch): Promise<number | null> {
    const newPerDay = computePace(data, dayCount).all.requiredNewPerDay;
    if (newPerDay === null) {
        return null;
    }
    const settings = { newPerDay, desiredRetention: DESIRED_RETENTION_RANGE.minimum };
    const scenario = { data: overrideSettings(data, settings), dayCount, budget: null };
    const { meanDailyMs } = await forecastScenario(scenario, yieldIfNeeded);
    return Math.ceil((meanDailyMs + getSpentTodayMs(data) / dayCount) / MINUTE_MS);
}

/** `frontLoaded` means that the queue fits by the exam, but has used more than its share by the last new card. */
async function classifyBudgetFit(
    { data, dayCount, budget, yieldIfNeeded }: PlanSearch,
    settings: PlanSettings,
): Promise<'withinBudget' | 'frontLoaded' | 'overBudget'> {
    const simulation = new StudySimulation({ data: overrideSettings(data, settings), dayCount, budget: null });
    const dailyShareMs = Math.max(budget.dailyMs, budget.remainingMs / dayCount);
    let remainingMs = budget.remainingMs;
    let isFrontLoaded = false;
    for (let laterDayCount = dayCount - 1; laterDayCount >= 0; laterDayCount--) {
        await yieldIfNeeded();
        const day = simulation.simulateNextDay();
        remainingMs -= day.durationMs;
        if (remainingMs < 0) {
            return 'overBudget';
        }
        if (day.newCardCount > 0) {
            isFrontLoaded = remainingMs < laterDayCount * dailyShareMs;
        }
    }
    return isFrontLoaded ? 'frontLoaded' : 'withinBudget';
}
