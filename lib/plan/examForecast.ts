import type { StudyData } from '../study/studyData';
import { sumBy } from '../util/math';
import type { YieldIfNeeded } from '../util/timeSlicer';
import { computePace, type Pace } from './pace';
import { computeReadiness, type Readiness } from './readiness';
import { StudySimulation, type Scenario, type SimulatedDay } from './simulation';
import type { PlanSettings } from './studyPlan';
import { findActiveBudget } from './timeBudget';

export interface ExamForecast {
    settings: PlanSettings;
    pace: Pace;
    /** From today to the day before the exam. */
    days: SimulatedDay[];
    meanDailyMs: number;
    /** Weighted recall from today to exam day, so one entry more than `days`. */
    dailyRecall: number[];
    examReadiness: Readiness;
}

export async function forecastScenario(scenario: Scenario, yieldIfNeeded: YieldIfNeeded): Promise<ExamForecast> {
    await yieldIfNeeded();
    const { data, dayCount } = scenario;
    const simulation = new StudySimulation(scenario);
    const days: SimulatedDay[] = [];
    const dailyReadiness = [computeReadiness(data, data.time.now)];
    while (days.length < dayCount) {
        await yieldIfNeeded();
        days.push(simulation.simulateNextDay());
        dailyReadiness.push(simulation.computeNextReadiness());
    }
    return {
        settings: { newPerDay: data.settings.newPerDay, desiredRetention: data.settings.desiredRetention },
        pace: computePace(data, dayCount),
        days,
        meanDailyMs: sumBy(days, (day) => day.durationMs) / dayCount,
        dailyRecall: dailyReadiness.map((readiness) => readiness.recall),
        examReadiness: dailyReadiness[dayCount],
    };
}

/** The current settings, with the final review of the active plan if there is one. */
export function forecastCurrentSettings(
    data: StudyData,
    dayCount: number,
    yieldIfNeeded: YieldIfNeeded,
): Promise<ExamForecast> {
    return forecastScenario({ data, dayCount, budget: findActiveBudget(data) }, yieldIfNeeded);
}

export function overrideSettings(data: StudyData, changes: Partial<PlanSettings>): StudyData {
    return { ...data, settings: { ...data.settings, ...changes } };
}
