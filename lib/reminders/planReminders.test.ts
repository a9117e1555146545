import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createTestCatalog } from '../../test/support/testCatalog';
import { stubTimeZone } from '../../test/support/timeZone';
import { EMPTY_PROGRESS } from '../journal/progress';
import { getStudyTime } from '../scheduling/studyDay';
import { SETTINGS_RECORD } from '../settings/settings';
import { getDueCards } from '../study/queue';
import { DAY_MS } from '../util/time';
import { planReminders } from './planReminders';

const catalog = createTestCatalog(20);

/** `dueTimes` holds one ISO timestamp per reviewed card of `objectiveId`. */
function createData({ timeZone = 'UTC', now = '2027-03-01T12:00Z', dueTimes, objectiveId = '1.1', settings = {} }) {
    const cardStates = new Map(
        dueTimes.map((due, index) => [`${objectiveId}/${index}`, { state: 'review', due: Date.parse(due) }]),
    );
    return {
        catalog,
        progress: { ...EMPTY_PROGRESS, cardStates },
        settings: { ...SETTINGS_RECORD.defaultValue, reminderEnabled: true, reminderTime: '19:00', ...settings },
        isPro: false,
        time: getStudyTime(stubTimeZone(timeZone, now)),
    };
}

function createReminder(isoTimestamp, dueCount) {
    return { fireAt: Date.parse(isoTimestamp), dueCount };
}

const OVERDUE = ['2027-02-20T04:00Z'];

describe('planReminders', () => {
    it('plans 30 days, starting today', () => {
        const reminders = planReminders(createData({ dueTimes: OVERDUE }));
        expect(reminders).toHaveLength(30);
        expect(reminders[0]).toEqual(createReminder('2027-03-01T19:00Z', 1));
    });

    it('starts tomorrow once the reminder time has been reached', () => {
        const reminders = planReminders(createData({ now: '2027-03-01T19:00Z', dueTimes: OVERDUE }));
        expect(reminders).toHaveLength(30);
        expect(reminders[0]).toEqual(createReminder('2027-03-02T19:00Z', 1));
    });

    it('skips days with nothing due, and gives each later day its own count', () => {
        const dueTimes = [...Array(8).fill('2027-03-02T04:00Z'), ...Array(3).fill('2027-03-04T04:00Z')];
        expect(planReminders(createData({ dueTimes })).slice(0, 3)).toEqual([
            createReminder('2027-03-02T19:00Z', 8),
            createReminder('2027-03-03T19:00Z', 8),
            createReminder('2027-03-04T19:00Z', 11),
        ]);
    });

    it('counts a card that falls due after the reminder time on the next day', () => {
        const reminders = planReminders(createData({ dueTimes: ['2027-03-01T19:00Z', '2027-03-01T19:01Z'] }));
        expect(reminders.slice(0, 2).map(({ dueCount }) => dueCount)).toEqual([1, 2]);
    });

    it('plans nothing while reminders are off', () => {
        expect(planReminders(createData({ dueTimes: OVERDUE, settings: { reminderEnabled: false } }))).toEqual([]);
    });

    it('does not count locked cards', () => {
        expect(planReminders(createData({ dueTimes: OVERDUE, objectiveId: '2.1' }))).toEqual([]);
    });

    it('does not count suspended cards', () => {
        const data = createData({ dueTimes: OVERDUE });
        data.progress.suspensions = new Map([['1.1/0', { isSet: true }]]);
        expect(planReminders(data)).toEqual([]);
    });

    it.each([
        ['19:00', '2027-03-13', ['2027-03-13T19:00-05:00', '2027-03-14T19:00-04:00', '2027-03-15T19:00-04:00']],
        ['19:00', '2027-11-06', ['2027-11-06T19:00-04:00', '2027-11-07T19:00-05:00', '2027-11-08T19:00-05:00']],
        ['02:30', '2027-03-12', ['2027-03-13T02:30-05:00', '2027-03-14T03:30-04:00', '2027-03-15T02:30-04:00']],
    ])('fires once a day at %s across the DST change after %s', (reminderTime, date, expected) => {
        const data = createData({
            timeZone: 'America/New_York',
            now: `${date}T17:00Z`,
            dueTimes: OVERDUE,
            settings: { reminderTime },
        });
        expect(planReminders(data).slice(0, 3)).toEqual(expected.map((fireAt) => createReminder(fireAt, 1)));
    });

    it('announces the count that the queue has when the reminder fires', () => {
        const start = Date.parse('2027-02-20T00:00Z');
        const dueTime = fc.nat(50 * DAY_MS).map((offsetMs) => new Date(start + offsetMs).toISOString());
        fc.assert(
            fc.property(fc.array(dueTime, { maxLength: 20 }), (dueTimes) => {
                const data = createData({ dueTimes });
                for (const { fireAt, dueCount } of planReminders(data)) {
                    expect(getDueCards({ ...data, time: { ...data.time, now: fireAt } })).toHaveLength(dueCount);
                }
            }),
        );
    });
});
