import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createPlanData } from '../../test/support/planFixtures';
import { computePace } from './pace';

describe('computePace', () => {
    it('counts the cards that the limit does not reach', () => {
        const pace = computePace(createPlanData({ cardCount: 300, newPerDay: 20 }), 10);
        expect(pace.all).toEqual({ unseenCount: 300, unreachedCount: 100, requiredNewPerDay: 30 });
    });

    it('counts core cards separately', () => {
        const pace = computePace(createPlanData({ coreCount: 150, newPerDay: 20 }), 10);
        expect(pace.core).toEqual({ unseenCount: 150, unreachedCount: 0, requiredNewPerDay: 15 });
    });

    it('counts the days from the last new card to the exam', () => {
        expect(computePace(createPlanData({ newPerDay: 20 }), 23).spareDayCount).toBe(9);
    });

    it('subtracts the allowance already used today', () => {
        const data = createPlanData({ newPerDay: 30, activityByDaysAgo: { 0: { newIntroduced: 12 } } });
        expect(computePace(data, 10).all.unreachedCount).toBe(12);
    });

    it('has no required limit when 100 a day is too few', () => {
        expect(computePace(createPlanData(), 2).all.requiredNewPerDay).toBeNull();
    });

    it('excludes locked and suspended cards', () => {
        expect(computePace(createPlanData({ isPro: false, suspendedIds: ['1.1/0'] }), 10).all.unseenCount).toBe(199);
    });

    it('requires the lowest limit that reaches every card', () => {
        fc.assert(
            fc.property(fc.integer({ min: 4, max: 400 }), fc.nat(150), (dayCount, newIntroduced) => {
                const computeCoverage = (newPerDay) =>
                    computePace(createPlanData({ newPerDay, activityByDaysAgo: { 0: { newIntroduced } } }), dayCount)
                        .all;
                const { requiredNewPerDay } = computeCoverage(20);
                expect(computeCoverage(requiredNewPerDay).unreachedCount).toBe(0);
                expect(computeCoverage(requiredNewPerDay - 1).unreachedCount).toBeGreaterThan(0);
            }),
        );
    });
});
