import { describe, expect, it } from 'vitest';
import { gradeCard, openTestStore } from '../../test/support/testStore';
import { AGAIN, EASY, GOOD, HARD } from '../scheduling/grade';
import { getStudyTime } from '../scheduling/studyDay';
import { DAY_MS } from '../util/time';
import { computeRecentActivity } from './recentActivity';

function getActivity(store) {
    return computeRecentActivity(store.getProgress(), getStudyTime(store.clock).today);
}

describe('computeRecentActivity', () => {
    it('has zeros and no retention rate before the first review', async () => {
        const { store } = await openTestStore();
        expect(getActivity(store)).toMatchObject({
            reviewsPerDay: Array(30).fill({ count: 0 }),
            reviewCount: 0,
            retentionRate: null,
            meanDailyDurationMs: 0,
        });
    });

    it.each([
        [29, 1],
        [30, 0],
    ])('counts a review of %i days ago %i times', async (elapsedDays, expectedCount) => {
        const { store, clock } = await openTestStore();
        await gradeCard(store, 'alpha', GOOD);
        clock.advanceBy(elapsedDays * DAY_MS);
        expect(getActivity(store).reviewCount).toBe(expectedCount);
    });

    it('bases retention on each review card’s first review of a day', async () => {
        const { store, clock } = await openTestStore();
        await gradeCard(store, 'recalled', EASY);
        await gradeCard(store, 'forgotten', EASY);
        clock.advanceBy(8 * DAY_MS);
        await gradeCard(store, 'recalled', HARD);
        await gradeCard(store, 'forgotten', AGAIN);
        for (const cardId of ['recalled', 'forgotten', 'unseen']) {
            await gradeCard(store, cardId, GOOD);
        }
        expect(getActivity(store).retentionRate).toBe(1 / 2);
    });

    it('averages the time over the days since the first review', async () => {
        const { store, clock } = await openTestStore();
        const { durationMs } = await gradeCard(store, 'alpha', GOOD);
        clock.advanceBy(3 * DAY_MS);
        expect(getActivity(store).meanDailyDurationMs).toBe(durationMs / 4);
    });
});
