import { describe, expect, it } from 'vitest';
import { createTestCatalog } from '../../test/support/testCatalog';
import { gradeCard, openTestStore } from '../../test/support/testStore';
import { setCardSuspended } from '../journal/actions';
import { GOOD } from '../scheduling/grade';
import { readStudyData } from '../study/studyData';
import { DAY_MS } from '../util/time';
import { computeDueForecast } from './dueForecast';

function getForecastCounts(store) {
    return computeDueForecast(readStudyData(store, createTestCatalog())).map(({ count }) => count);
}

async function scheduleInTwoDays(store, cardId) {
    await gradeCard(store, cardId, GOOD);
    await gradeCard(store, cardId, GOOD);
}

describe('computeDueForecast', () => {
    it('counts a learning card today and a review card on its day', async () => {
        const { store } = await openTestStore();
        await gradeCard(store, '1.1/0', GOOD);
        await scheduleInTwoDays(store, '1.1/1');
        expect(getForecastCounts(store)).toEqual([1, 0, 1, 0, 0, 0, 0]);
    });

    it('counts an overdue card today', async () => {
        const { store, clock } = await openTestStore();
        await scheduleInTwoDays(store, '1.1/0');
        clock.advanceBy(20 * DAY_MS);
        expect(getForecastCounts(store)).toEqual([1, 0, 0, 0, 0, 0, 0]);
    });

    it('counts a learning step that ends after 04:00 on the next day', async () => {
        const { store, clock } = await openTestStore();
        clock.timestamp = Date.parse('2027-03-02T03:55:00Z');
        await gradeCard(store, '1.1/0', GOOD);
        expect(getForecastCounts(store)).toEqual([0, 1, 0, 0, 0, 0, 0]);
    });

    it('leaves out suspended and locked cards', async () => {
        const { store } = await openTestStore();
        await scheduleInTwoDays(store, '1.1/0');
        await scheduleInTwoDays(store, '2.1/0');
        await setCardSuspended(store, '1.1/0', true);
        expect(getForecastCounts(store)).toEqual([0, 0, 0, 0, 0, 0, 0]);
    });

    it('keeps a review card on its day after daylight saving time ends', async () => {
        const { store, clock } = await openTestStore();
        clock.utcOffsetMinutes = -240;
        await scheduleInTwoDays(store, '1.1/0');
        clock.utcOffsetMinutes = -300;
        expect(getForecastCounts(store)).toEqual([0, 0, 1, 0, 0, 0, 0]);
    });
});
