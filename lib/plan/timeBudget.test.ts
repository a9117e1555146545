import { describe, expect, it } from 'vitest';
import { createPassActivity, createPlan, createPlanData } from '../../test/support/planFixtures';
import { MINUTE_MS } from '../util/time';
import { computeFinalReviewMs, createBudget, findActiveBudget } from './timeBudget';

function computeBudgetMinutes(minutesPerDay, options = {}) {
    return createBudget(createPlanData({ daysUntilExam: 30, ...options }), 30, minutesPerDay).remainingMs / MINUTE_MS;
}

describe('findActiveBudget', () => {
    it('subtracts only the time spent since the plan started', () => {
        const data = createPlanData({
            daysUntilExam: 9,
            plan: createPlan({ daysUntilExam: 9, ageDays: 1 }),
            activityByDaysAgo: { 0: createPassActivity(4), 1: createPassActivity(16), 2: createPassActivity(60) },
        });
        expect(findActiveBudget(data).remainingMs).toBe(180 * MINUTE_MS);
    });
});

describe('createBudget', () => {
    it('subtracts the time already spent today', () => {
        expect(computeBudgetMinutes(20, { activityByDaysAgo: { 0: createPassActivity(8) } })).toBe(592);
    });

    it('does not shorten later days after a long session today', () => {
        expect(computeBudgetMinutes(20, { activityByDaysAgo: { 0: createPassActivity(120) } })).toBe(580);
    });

    it('carries over the time that the active plan has saved', () => {
        const plan = createPlan({ daysUntilExam: 30, ageDays: 1 });
        expect(computeBudgetMinutes(20, { plan, activityByDaysAgo: { 1: createPassActivity(12) } })).toBe(608);
    });

    it('carries over no more than the final review can use', () => {
        expect(computeBudgetMinutes(20, { plan: createPlan({ daysUntilExam: 30, ageDays: 40 }) })).toBe(600 + 14 * 10);
    });

    it('carries nothing over when the user lowers the minutes', () => {
        expect(computeBudgetMinutes(10, { plan: createPlan({ daysUntilExam: 30, ageDays: 5 }) })).toBe(300);
    });
});

describe('computeFinalReviewMs', () => {
    const createTestBudget = (minutes) => ({ dailyMs: 20 * MINUTE_MS, remainingMs: minutes * MINUTE_MS });

    it('is 0 before the last 14 days', () => {
        expect(computeFinalReviewMs(createTestBudget(1000), 15, 0)).toBe(0);
    });

    it('fills a day to at most 1.5 times the daily time', () => {
        expect(computeFinalReviewMs(createTestBudget(1000), 14, 12 * MINUTE_MS)).toBe(18 * MINUTE_MS);
    });

    it('reserves full later days first', () => {
        expect(computeFinalReviewMs(createTestBudget(65), 3, 0)).toBe(5 * MINUTE_MS);
    });
});
