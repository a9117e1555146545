import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createPassActivity, createPlanData, createReviewState, skipYield } from '../../test/support/planFixtures';
import { MINUTE_MS } from '../util/time';
import { forecastCurrentSettings } from './examForecast';
import { proposePlan } from './planner';

function runPlanner(options, minutesPerDay) {
    return proposePlan({ data: createPlanData(options), dayCount: options.daysUntilExam, minutesPerDay }, skipYield);
}

const overdueState = createReviewState({ reviewedDaysAgo: 24, dueInDays: -14 });

describe('proposePlan', () => {
    it('uses the lowest retention when the time does not cover every card', async () => {
        const { proposed } = await runPlanner({ cardCount: 1500, daysUntilExam: 30 }, 25);
        expect(proposed.settings.desiredRetention).toBe(0.8);
    });

    it('predicts more recall than the default settings in the same time', async () => {
        const options = { cardCount: 1500, daysUntilExam: 60 };
        const { meanDailyMs } = await forecastCurrentSettings(createPlanData(options), 60, skipYield);
        const { current, proposed } = await runPlanner(options, Math.floor(meanDailyMs / MINUTE_MS));
        expect(proposed.examReadiness.recall).toBeGreaterThan(current.examReadiness.recall);
    });

    it('does not make the first days long in order to finish early', async () => {
        const { proposed } = await runPlanner({ daysUntilExam: 90 }, 15);
        expect(Math.max(...proposed.days.map((day) => day.durationMs))).toBeLessThanOrEqual(1.5 * 15 * MINUTE_MS);
    });

    it('reaches the last few cards despite a backlog', async () => {
        const { proposed } = await runPlanner({ cardStates: Array(297).fill(overdueState), daysUntilExam: 60 }, 10);
        expect(proposed.pace.all.unreachedCount).toBe(0);
    });

    it('proposes no new cards when reviews alone exceed the time', async () => {
        const proposal = await runPlanner({ cardStates: Array(250).fill(overdueState), daysUntilExam: 3 }, 5);
        expect(proposal).toMatchObject({ isOverBudget: true, proposed: { settings: { newPerDay: 0 } } });
    });

    it('keeps the limit when no card is unseen', async () => {
        const options = { cardStates: Array(300).fill(createReviewState()), daysUntilExam: 30, newPerDay: 12 };
        expect((await runPlanner(options, 20)).proposed.settings.newPerDay).toBe(12);
    });

    it('stops when yieldIfNeeded rejects', async () => {
        const request = { data: createPlanData(), dayCount: 30, minutesPerDay: 20 };
        await expect(proposePlan(request, () => Promise.reject(new Error('aborted')))).rejects.toThrow('aborted');
    });
});

describe('proposePlan for any user', () => {
    const cardStateArbitrary = fc
        .record({
            stability: fc.integer({ min: 1, max: 60 }),
            reviewedDaysAgo: fc.integer({ min: 10, max: 30 }),
            dueInDays: fc.integer({ min: -9, max: 30 }),
        })
        .map(createReviewState);
    const optionsArbitrary = fc.record({
        cardCount: fc.constantFrom(150, 600),
        cardStates: fc.array(cardStateArbitrary, { maxLength: 150, size: 'max' }),
        daysUntilExam: fc.integer({ min: 1, max: 40 }),
        activityByDaysAgo: fc.nat(40).map((minutes) => ({ 0: createPassActivity(minutes) })),
        isPro: fc.boolean(),
    });

    function assertForAnyProposal(check) {
        const property = fc.asyncProperty(optionsArbitrary, fc.integer({ min: 5, max: 30 }), async (options, minutes) =>
            check(await runPlanner(options, minutes), options),
        );
        return fc.assert(property, { numRuns: 30 });
    }

    it('keeps the mean day within the given minutes unless it reports otherwise', () =>
        assertForAnyProposal(({ plan, proposed, isOverBudget }) => {
            fc.pre(!isOverBudget);
            expect(Math.round(proposed.meanDailyMs / MINUTE_MS)).toBeLessThanOrEqual(plan.minutesPerDay);
        }));

    it('covers every card at the minutes that it reports as required', () =>
        assertForAnyProposal(async ({ requiredMinutesPerDay }, options) => {
            fc.pre(requiredMinutesPerDay !== null);
            expect((await runPlanner(options, requiredMinutesPerDay)).proposed.pace.all.unreachedCount).toBe(0);
        }));

    it('previews the forecast that Readiness shows once the plan is applied', () =>
        assertForAnyProposal(async ({ plan, proposed }, options) => {
            const data = createPlanData({ ...options, ...proposed.settings, plan });
            expect(await forecastCurrentSettings(data, options.daysUntilExam, skipYield)).toEqual(proposed);
        }));
});
