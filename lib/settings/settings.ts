import { updateRecord, type UserStore } from '../journal/userStore';
import { defineRecord } from '../storage/records';
import { estimateServerTime, SYNC_STATE_RECORD } from '../sync/syncState';

export const NEW_PER_DAY_RANGE = { minimum: 0, maximum: 100 } as const;
export const DESIRED_RETENTION_RANGE = { minimum: 0.8, maximum: 0.97 } as const;

export type ThemePreference = 'system' | 'light' | 'dark';

/** The settings that follow the account. */
export interface SyncedSettings {
    newPerDay: number;
    desiredRetention: number;
    reminderEnabled: boolean;
    /** HH:mm on the local clock. */
    reminderTime: string;
    /** YYYY-MM-DD. */
    examDate: string | null;
}

export interface DeviceSettings {
    syncEnabled: boolean;
    onboarded: boolean;
    theme: ThemePreference;
}

export interface Settings extends SyncedSettings, DeviceSettings {
    /** Time of the last edit to a synced field; 0 while the data has no owner, so that the account's copy wins. */
    updatedAt: number;
    /** Synced fields with edits that the server has not acknowledged. */
    pendingFields: (keyof SyncedSettings)[];
}

export type SettingsChanges = Partial<SyncedSettings & DeviceSettings>;

export const DEFAULT_SYNCED_SETTINGS: SyncedSettings = {
    newPerDay: 20,
    desiredRetention: 0.9,
    reminderEnabled: false,
    reminderTime: '19:00',
    examDate: null,
};

export const SYNCED_FIELDS = Object.keys(DEFAULT_SYNCED_SETTINGS) as (keyof SyncedSettings)[];

export const SETTINGS_RECORD = defineRecord<Settings>('settings', {
    ...DEFAULT_SYNCED_SETTINGS,
    syncEnabled: false,
    onboarded: false,
    theme: 'system',
    updatedAt: 0,
    pendingFields: [],
});

export function updateSettings(store: UserStore, changes: SettingsChanges): Promise<void> {
    return updateRecord(store, SETTINGS_RECORD, () => applySettingsChanges(store, changes));
}

/** Returns the store's settings with `changes` applied and timestamped for sync. */
export function applySettingsChanges(store: UserStore, changes: SettingsChanges): Settings {
    const current = store.getRecord(SETTINGS_RECORD);
    const next = { ...current, ...changes };
    const editedFields = SYNCED_FIELDS.filter((field) => next[field] !== current[field]);
    if (editedFields.length === 0) {
        return next;
    }
    return {
        ...next,
        updatedAt: computeUpdatedAt(store),
        pendingFields: [...new Set([...current.pendingFields, ...editedFields])],
    };
}

/** The `updatedAt` of an edit made now. */
export function computeUpdatedAt(store: UserStore): number {
    const hasOwner = store.getRecord(SYNC_STATE_RECORD).ownerId !== null;
    return hasOwner ? Math.max(estimateServerTime(store), store.getRecord(SETTINGS_RECORD).updatedAt + 1) : 0;
}
