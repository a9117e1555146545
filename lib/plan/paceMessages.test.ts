import { describe, expect, it } from 'vitest';
import { createPlanData, createReviewState } from '../../test/support/planFixtures';
import { summarizePace } from './paceMessages';

describe('summarizePace', () => {
    it.each([
        [null, 'noDate'],
        [0, 'examToday'],
        [-1, 'datePassed'],
    ])('reports %s days until the exam as %s', (daysUntilExam, expectedStatus) => {
        expect(summarizePace(createPlanData({ daysUntilExam })).status).toBe(expectedStatus);
    });

    it('says that 20 a day will not finish 300 cards in 10 days, and that 30 would', () => {
        expect(summarizePace(createPlanData({ coreCount: 150, daysUntilExam: 10, newPerDay: 20 }))).toEqual({
            status: 'coreOnly',
            message:
                'This pace will not finish in time. It leaves 100 cards unseen, but covers every core card. ' +
                'Finishing takes 30 new cards a day.',
        });
    });

    it('names the limit for the core cards when they are not covered', () => {
        expect(summarizePace(createPlanData({ coreCount: 150, daysUntilExam: 10, newPerDay: 0 }))).toEqual({
            status: 'behind',
            message: expect.stringContaining('Finishing takes 30 new cards a day; the core cards take 15.'),
        });
    });

    it('says when no allowed limit finishes', () => {
        expect(summarizePace(createPlanData({ coreCount: 150, daysUntilExam: 2 })).message).toContain(
            'Even 100 new cards a day would not finish, but 75 would cover the core cards.',
        );
    });

    it('says how early a sufficient pace finishes', () => {
        expect(summarizePace(createPlanData({ daysUntilExam: 23 }))).toEqual({
            status: 'onTrack',
            message: 'At this pace you will have seen every card 9 days before the exam.',
        });
    });

    it('is on track at a limit of 0 once every card is seen', () => {
        const cardStates = Array(3).fill(createReviewState());
        const data = createPlanData({ cardCount: 3, cardStates, daysUntilExam: 5, newPerDay: 0 });
        expect(summarizePace(data).status).toBe('onTrack');
    });

    it('tells a free user what share of the exam the pace covers', () => {
        expect(summarizePace(createPlanData({ isPro: false, daysUntilExam: 23 })).message).toContain(
            'This is Domain 1 only, 25% of the exam.',
        );
    });
});
