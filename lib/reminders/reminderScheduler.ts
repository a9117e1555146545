import type { Catalog } from '../content/types';
import { formatCount } from '../format/numbers';
import type { UserStore } from '../journal/userStore';
import { readStudyData, type StudyData } from '../study/studyData';
import { createTaskQueue } from '../util/async';
import type { NotificationService, ScheduledNotification } from './notificationService';
import { planReminders } from './planReminders';

export interface ReminderScheduler {
    /** Replaces the pending notifications with a new plan. Calls made during a run share the next run. */
    updateSchedule(): Promise<void>;
    /** Does nothing when the stored data that the last plan used is unchanged. */
    updateScheduleIfStale(): Promise<void>;
}

export function createReminderScheduler(
    store: UserStore,
    catalog: Catalog,
    notifications: NotificationService,
): ReminderScheduler {
    // Runs are serialized, because two that overlap would both schedule after both had cancelled.
    const enqueueTask = createTaskQueue();
    let queuedRun: Promise<void> | null = null;
    let plannedData: StudyData | null = null;

    async function runUpdate(): Promise<void> {
        queuedRun = null;
        plannedData = null;
        const isGranted = (await notifications.getPermission()) === 'granted';
        const data = readStudyData(store, catalog);
        await notifications.replaceSchedule(isGranted ? createNotifications(data) : []);
        plannedData = data;
    }

    function updateSchedule(): Promise<void> {
        queuedRun ??= enqueueTask(runUpdate);
        return queuedRun;
    }

    return {
        updateSchedule,
        updateScheduleIfStale: async () => {
            if (!plannedData || hasPlanInputChanged(plannedData, readStudyData(store, catalog))) {
                await updateSchedule();
            }
        },
    };
}

function hasPlanInputChanged(previous: StudyData, current: StudyData): boolean {
    return (
        previous.progress !== current.progress ||
        previous.isPro !== current.isPro ||
        previous.settings.reminderEnabled !== current.settings.reminderEnabled ||
        previous.settings.reminderTime !== current.settings.reminderTime
    );
}

function createNotifications(data: StudyData): ScheduledNotification[] {
    return planReminders(data).map(({ fireAt, dueCount }) => ({
        delayMs: fireAt - data.time.now,
        title: `${formatCount(dueCount, 'card')} due`,
        body: `Time for today’s ${data.catalog.exam.name} review.`,
    }));
}
