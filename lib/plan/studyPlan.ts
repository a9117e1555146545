import { estimateNewCardMs } from '../insights/reviewDurations';
import { createEvent } from '../journal/actions';
import type { JournalEvent } from '../journal/entries';
import type { Progress, ProgressEvent } from '../journal/progress';
import type { UserStore } from '../journal/userStore';
import type { StudyDay } from '../scheduling/studyDay';
import { applySettingsChanges, SETTINGS_RECORD, type SyncedSettings } from '../settings/settings';
import type { StudyData } from '../study/studyData';
import { clamp } from '../util/math';
import { countPlanDays } from './examWindow';

export const MINUTES_PER_DAY_RANGE = { minimum: 5, maximum: 240 } as const;
export const DEFAULT_MINUTES_PER_DAY = 30;

export const PLAN_EVENT_TYPE = 'plan';
const UPDATE_INTERVAL_DAYS = { minimum: 3, maximum: 7 };
const MAX_SPEED_DRIFT_RATIO = 0.15;

/** The two settings that a plan changes. */
export type PlanSettings = Pick<SyncedSettings, 'newPerDay' | 'desiredRetention'>;

/** What the user agreed to. It is a journal event, so it syncs and is backed up. */
export interface StudyPlan {
    startDay: StudyDay;
    examDay: StudyDay;
    minutesPerDay: number;
    /** Study time from the start of `startDay` to the exam. */
    totalMs: number;
    /** The time per new card that the plan assumed. */
    newCardMs: number;
    isPro: boolean;
}

export type PlanUpdateReason = 'examMoved' | 'domainsUnlocked' | 'speedChanged' | 'intervalElapsed';

const FIELD_TYPES: Record<keyof StudyPlan, 'number' | 'boolean'> = {
    startDay: 'number',
    examDay: 'number',
    minutesPerDay: 'number',
    totalMs: 'number',
    newCardMs: 'number',
    isPro: 'boolean',
};

/** The plan applied last, for any exam date. Null if it was removed or its payload is malformed. */
export function findLatestPlan(progress: Progress): StudyPlan | null {
    const plan = findLatestPlanEvent(progress)?.payload.plan;
    return isStudyPlan(plan) ? plan : null;
}

/** The latest plan, if it is for the upcoming exam date. */
export function findActivePlan(data: StudyData): StudyPlan | null {
    const plan = findLatestPlan(data.progress);
    return plan && plan.examDay - data.time.today === countPlanDays(data) ? plan : null;
}

/** Why the user should plan again; null while there is no plan or its assumptions hold. */
export function findPlanUpdateReason(data: StudyData): PlanUpdateReason | null {
    const plan = findLatestPlan(data.progress);
    const dayCount = countPlanDays(data);
    if (!plan || dayCount === null) {
        return null;
    }
    if (!findActivePlan(data)) {
        return 'examMoved';
    }
    if (data.isPro && !plan.isPro) {
        return 'domainsUnlocked';
    }
    const ageDays = data.time.today - plan.startDay;
    if (ageDays > 0 && Math.abs(estimateNewCardMs(data.progress) / plan.newCardMs - 1) > MAX_SPEED_DRIFT_RATIO) {
        return 'speedChanged';
    }
    // Weekly, and near the exam as soon as half of the plan's days have passed.
    return ageDays >= clamp(dayCount, UPDATE_INTERVAL_DAYS.minimum, UPDATE_INTERVAL_DAYS.maximum)
        ? 'intervalElapsed'
        : null;
}

export function applyPlan(store: UserStore, plan: StudyPlan, settings: PlanSettings): Promise<void> {
    return store.runWrite(async (writer) => {
        // Settings first: a failure between the writes must not leave a plan without its settings.
        await writer.saveRecord(SETTINGS_RECORD, applySettingsChanges(store, settings));
        await writer.appendEntries([createPlanEvent(store, plan)]);
    });
}

/** Leaves the settings as they are. */
export function removePlan(store: UserStore): Promise<void> {
    return store.runWrite((writer) => writer.appendEntries([createPlanEvent(store, null)]));
}

function createPlanEvent(store: UserStore, plan: StudyPlan | null): JournalEvent {
    return createEvent(store, PLAN_EVENT_TYPE, { plan }, findLatestPlanEvent(store.getProgress())?.at);
}

function findLatestPlanEvent(progress: Progress): ProgressEvent | undefined {
    return progress.otherEvents.filter((event) => event.type === PLAN_EVENT_TYPE).at(-1);
}

/** Checked without zod, because Home reads the plan at start. */
function isStudyPlan(value: unknown): value is StudyPlan {
    const plan = value as StudyPlan | null | undefined;
    return (
        !!plan &&
        Object.entries(FIELD_TYPES).every(([field, type]) => typeof plan[field as keyof StudyPlan] === type) &&
        plan.minutesPerDay >= MINUTES_PER_DAY_RANGE.minimum &&
        plan.minutesPerDay <= MINUTES_PER_DAY_RANGE.maximum
    );
}
