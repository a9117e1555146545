import { describe, expect, it } from 'vitest';
import { createPlan, createPlanData, createReviewState, skipYield } from '../../test/support/planFixtures';
import { MINUTE_MS } from '../util/time';
import { proposePlan } from './planner';
import { describeHeavierDays, getProposalVerdict } from './proposalMessages';

describe('getProposalVerdict', () => {
    const backlog = Array(250).fill(createReviewState({ dueInDays: 0 }));

    it.each([
        [30, 20, [], true, /^20 minutes a day is enough/],
        [
            10,
            5,
            [],
            false,
            /^5 minutes a day is not enough: covering every card takes about \d+\. This plan leaves \d+/,
        ],
        [2, 120, [], false, /^There are not enough days left.* leaves 100 cards unseen/],
        [2, 5, backlog, false, /Your reviews alone take about \d+ min a day/],
    ])('describes %i days of %i minutes', async (dayCount, minutesPerDay, cardStates, isTimeEnough, pattern) => {
        const proposal = await proposePlan(
            { data: createPlanData({ cardStates }), dayCount, minutesPerDay },
            skipYield,
        );
        expect(getProposalVerdict(proposal)).toEqual({ isTimeEnough, message: expect.stringMatching(pattern) });
    });

    it('says when the plan relies on time left over from earlier days', async () => {
        const data = createPlanData({ daysUntilExam: 8, plan: createPlan({ daysUntilExam: 8, ageDays: 7 }) });
        const proposal = await proposePlan({ data, dayCount: 8, minutesPerDay: 20 }, skipYield);
        expect(getProposalVerdict(proposal).message).toContain('plus the time left over from earlier days');
    });
});

describe('describeHeavierDays', () => {
    function describeMinutes(dailyMinutes) {
        const days = dailyMinutes.map((minutes) => ({ durationMs: minutes * MINUTE_MS }));
        return describeHeavierDays({ plan: createPlan({ daysUntilExam: days.length }), proposed: { days } });
    }

    it('is null when every day rounds to the given minutes or fewer', () => {
        expect(describeMinutes([12, 20.4])).toBeNull();
    });

    it('names a single heavier day', () => {
        expect(describeMinutes([75, 10])).toBe('One day runs over 20 minutes: about 1 hr 15 min on Mar 1.');
    });

    it('gives the count, the first and the longest of several', () => {
        expect(describeMinutes([10, 24, 30, 10])).toBe(
            '2 days run over 20 minutes, the first on Mar 2. The longest takes about 30 min on Mar 3.',
        );
    });
});
