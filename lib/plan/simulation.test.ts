import { describe, expect, it } from 'vitest';
import { createPlanData, createReviewState, skipYield } from '../../test/support/planFixtures';
import { GOOD } from '../scheduling/grade';
import { scheduleReview } from '../scheduling/scheduler';
import { MINUTE_MS } from '../util/time';
import { forecastScenario } from './examForecast';

function runForecast(options, dayCount, budget = null) {
    return forecastScenario({ data: createPlanData(options), dayCount, budget }, skipYield);
}

/** Due, and certain to be recalled because no time has passed since its last review. */
const certainDueState = createReviewState({ stability: 2, reviewedDaysAgo: 0, dueInDays: 0 });

describe('StudySimulation', () => {
    it('introduces the rest of today’s allowance, then the limit, until no card is left', async () => {
        const { days } = await runForecast({ cardCount: 30, activityByDaysAgo: { 0: { newIntroduced: 15 } } }, 4);
        expect(days.map((day) => day.newCardCount)).toEqual([5, 20, 5, 0]);
    });

    it('reviews a card again on the day that the scheduler gives', async () => {
        const { days } = await runForecast({ cardStates: [certainDueState], newPerDay: 0 }, 10);
        const review = {
            cardId: '1.1/0',
            grade: GOOD,
            reviewedAt: certainDueState.lastReview,
            utcOffsetMinutes: 0,
            desiredRetention: 0.9,
        };
        const nextReviewOffset = days.findIndex((day, dayOffset) => dayOffset > 0 && day.durationMs > 0);
        expect(nextReviewOffset).toBe(scheduleReview(certainDueState, review).scheduledDays);
    });

    it('uses the logged durations', async () => {
        const activityByDaysAgo = { 1: { reviews: 20, passes: 20, durationMs: 20 * 4000 } };
        const { days } = await runForecast({ cardStates: [certainDueState], newPerDay: 0, activityByDaysAgo }, 1);
        expect(days[0].durationMs).toBe(6000);
    });

    it('fails cards at the rate of the forgetting curve', async () => {
        const halfForgotten = createReviewState({ stability: 1, reviewedDaysAgo: 9, dueInDays: -8 });
        const { days } = await runForecast({ cardCount: 3000, cardStates: Array(3000).fill(halfForgotten) }, 1);
        const lapseCount = (days[0].durationMs - 3000 * 8000) / 20_000;
        expect(lapseCount / 3000).toBeCloseTo(0.5, 1);
    });

    it('spends no time on suspended or locked cards', async () => {
        const cardStates = Array(3).fill(certainDueState);
        const forecast = await runForecast(
            { cardCount: 3, cardStates, isPro: false, suspendedIds: ['1.1/0', '1.2/0'] },
            5,
        );
        expect(forecast.meanDailyMs).toBe(0);
    });

    it('starts the final review 14 days before the exam when time is ample', async () => {
        const { days } = await runForecast({}, 30, { dailyMs: 60 * MINUTE_MS, remainingMs: 1800 * MINUTE_MS });
        expect(days.findIndex((day) => day.finalReviewMs > 0)).toBe(16);
    });

    it('leaves the user’s progress unchanged', async () => {
        const data = createPlanData({ cardStates: [certainDueState] });
        const expectedProgress = structuredClone(data.progress);
        await forecastScenario({ data, dayCount: 5, budget: null }, skipYield);
        expect(data.progress).toEqual(expectedProgress);
    });

    it('is deterministic', async () => {
        expect(await runForecast({}, 20)).toEqual(await runForecast({}, 20));
    });
});
