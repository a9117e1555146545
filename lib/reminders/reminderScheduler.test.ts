import { describe, expect, it, vi } from 'vitest';
import { createTestCatalog, setEntitlement } from '../../test/support/testCatalog';
import { gradeCard, openTestStore } from '../../test/support/testStore';
import { stubTimeZone } from '../../test/support/timeZone';
import { resetProgress } from '../journal/reset';
import { EASY, GOOD } from '../scheduling/grade';
import { updateSettings } from '../settings/settings';
import { yieldToEventLoop } from '../util/async';
import { createRange } from '../util/collections';
import { DAY_MS, HOUR_MS } from '../util/time';
import { createReminderScheduler } from './reminderScheduler';

const CARD_IDS = createRange(12).map((index) => `2.1/${index}`);

/** Cancels and schedules in separate steps, as the phone does. */
function createFakeNotifications() {
    const notifications = {
        permission: 'granted',
        pending: [],
        getPermission: async () => notifications.permission,
        replaceSchedule: vi.fn(async (scheduled) => {
            notifications.pending = [];
            await yieldToEventLoop();
            notifications.pending.push(...scheduled);
        }),
    };
    return notifications;
}

async function gradeAllCards(store, grade) {
    for (const cardId of CARD_IDS) {
        await gradeCard(store, cardId, grade);
    }
}

/** At 18:00, with 12 paid cards due and a reminder scheduled for 19:00. */
async function createFixture() {
    stubTimeZone('UTC');
    const { store, clock } = await openTestStore();
    await setEntitlement(store, true);
    await updateSettings(store, { reminderEnabled: true, reminderTime: '19:00' });
    await gradeAllCards(store, GOOD);
    clock.advanceBy(6 * HOUR_MS);
    const notifications = createFakeNotifications();
    const scheduler = createReminderScheduler(store, createTestCatalog(12), notifications);
    await scheduler.updateSchedule();
    return { store, clock, notifications, scheduler };
}

describe('updateSchedule', () => {
    it('schedules a notification with the due count', async () => {
        const { notifications } = await createFixture();
        expect(notifications.pending[0]).toMatchObject({ delayMs: HOUR_MS, title: '12 cards due' });
    });

    it('schedules nothing without permission', async () => {
        const { notifications, scheduler } = await createFixture();
        notifications.permission = 'denied';
        await scheduler.updateSchedule();
        expect(notifications.pending).toEqual([]);
    });

    it('leaves no duplicates after overlapping calls', async () => {
        const { notifications, scheduler } = await createFixture();
        await Promise.all([scheduler.updateSchedule(), yieldToEventLoop().then(scheduler.updateSchedule)]);
        expect(notifications.pending).toHaveLength(30);
    });
});

describe('updateScheduleIfStale', () => {
    it('drops today’s reminder when the due cards were cleared on this device', async () => {
        const { store, notifications, scheduler } = await createFixture();
        await gradeAllCards(store, EASY);
        await scheduler.updateScheduleIfStale();
        expect(notifications.pending[0].delayMs).toBeGreaterThan(DAY_MS);
    });

    it('drops today’s reminder when merged reviews from another device cleared the due cards', async () => {
        const { store, clock, notifications, scheduler } = await createFixture();
        const otherDevice = await openTestStore({ clock });
        await gradeAllCards(otherDevice.store, EASY);
        const pulledEntries = await otherDevice.store.readEntries();
        await store.runWrite((writer) => writer.appendEntries(pulledEntries));
        await scheduler.updateScheduleIfStale();
        expect(notifications.pending[0].delayMs).toBeGreaterThan(DAY_MS);
    });

    it('follows a new reminder time', async () => {
        const { store, notifications, scheduler } = await createFixture();
        await updateSettings(store, { reminderTime: '21:00' });
        await scheduler.updateScheduleIfStale();
        expect(notifications.pending[0].delayMs).toBe(3 * HOUR_MS);
    });

    it.each([
        ['reminders are turned off', (store) => updateSettings(store, { reminderEnabled: false })],
        ['the unlock is lost', (store) => setEntitlement(store, false)],
        ['progress is reset', resetProgress],
    ])('cancels every reminder when %s', async (_name, changeData) => {
        const { store, notifications, scheduler } = await createFixture();
        await changeData(store);
        await scheduler.updateScheduleIfStale();
        expect(notifications.pending).toEqual([]);
    });

    it('does not plan again after an unrelated change', async () => {
        const { store, notifications, scheduler } = await createFixture();
        await updateSettings(store, { newPerDay: 5 });
        await scheduler.updateScheduleIfStale();
        expect(notifications.replaceSchedule).toHaveBeenCalledOnce();
    });

    it('retries after a failed run', async () => {
        const { notifications, scheduler } = await createFixture();
        notifications.replaceSchedule.mockRejectedValueOnce(new Error('Injected failure'));
        await expect(scheduler.updateSchedule()).rejects.toThrow('Injected failure');
        await scheduler.updateScheduleIfStale();
        expect(notifications.replaceSchedule).toHaveBeenCalledTimes(3);
    });
});
