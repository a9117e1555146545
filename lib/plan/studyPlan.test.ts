import { describe, expect, it } from 'vitest';
import { throwStorageFailure } from '../../test/support/memoryStorage';
import { createPlan, createPlanData } from '../../test/support/planFixtures';
import { openTestStore } from '../../test/support/testStore';
import { SETTINGS_RECORD } from '../settings/settings';
import { HOUR_MS } from '../util/time';
import { applyPlan, findActivePlan, findLatestPlan, findPlanUpdateReason, removePlan } from './studyPlan';

const plan = createPlan({ daysUntilExam: 30 });
const settings = { newPerDay: 33, desiredRetention: 0.85 };

describe('applyPlan', () => {
    it('changes both settings and marks them for sync', async () => {
        const { store } = await openTestStore();
        await applyPlan(store, plan, settings);
        expect(store.getRecord(SETTINGS_RECORD)).toMatchObject({
            ...settings,
            pendingFields: ['newPerDay', 'desiredRetention'],
        });
    });

    it('keeps the plan across a restart', async () => {
        const { store, storage } = await openTestStore();
        await applyPlan(store, plan, settings);
        const reopened = await openTestStore({ storage });
        expect(findLatestPlan(reopened.store.getProgress())).toEqual(plan);
    });

    it('saves no plan when the settings cannot be written', async () => {
        const { store, storage } = await openTestStore();
        storage.beforeWrite = (key) => key === SETTINGS_RECORD.key && throwStorageFailure();
        await expect(applyPlan(store, plan, settings)).rejects.toThrow();
        expect(findLatestPlan(store.getProgress())).toBeNull();
    });
});

describe('removePlan', () => {
    it('removes the plan even if the clock went back', async () => {
        const { store, clock } = await openTestStore();
        await applyPlan(store, plan, settings);
        clock.advanceBy(-HOUR_MS);
        await removePlan(store);
        expect(findLatestPlan(store.getProgress())).toBeNull();
    });
});

describe('findActivePlan', () => {
    it('returns the plan for the exam date', () => {
        expect(findActivePlan(createPlanData({ daysUntilExam: 30, plan }))).toEqual(plan);
    });

    it.each([31, null])('ignores the plan when the exam is %s days away', (daysUntilExam) => {
        expect(findActivePlan(createPlanData({ daysUntilExam, plan }))).toBeNull();
    });

    it.each(['text', {}, { ...plan, totalMs: '1' }, { ...plan, minutesPerDay: -5 }])(
        'ignores malformed payload %#',
        (value) => {
            expect(findActivePlan(createPlanData({ daysUntilExam: 30, plan: value }))).toBeNull();
        },
    );
});

describe('findPlanUpdateReason', () => {
    it.each([
        [6, 30, null],
        [7, 30, 'intervalElapsed'],
        [3, 4, null],
        [4, 3, 'intervalElapsed'],
        [2, 1, null],
        [30, -1, null],
    ])('for a plan %i days old with %i days left is %s', (ageDays, daysUntilExam, expectedReason) => {
        const data = createPlanData({ daysUntilExam, plan: createPlan({ daysUntilExam, ageDays }) });
        expect(findPlanUpdateReason(data)).toBe(expectedReason);
    });

    it('detects a moved exam', () => {
        expect(findPlanUpdateReason(createPlanData({ daysUntilExam: 40, plan }))).toBe('examMoved');
    });

    it('detects a purchase', () => {
        const data = createPlanData({ daysUntilExam: 30, plan: { ...plan, isPro: false } });
        expect(findPlanUpdateReason(data)).toBe('domainsUnlocked');
    });

    it('detects answers that are much faster than the plan assumed', () => {
        const slowPlan = createPlan({ daysUntilExam: 30, ageDays: 1, newCardMs: 40_000 });
        expect(findPlanUpdateReason(createPlanData({ daysUntilExam: 30, plan: slowPlan }))).toBe('speedChanged');
    });
});
