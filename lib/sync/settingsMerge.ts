import { SYNCED_FIELDS, type Settings } from '../settings/settings';
import type { VersionedSettings } from './protocol/syncMessages';

/** The server wins a tie. */
export function areLocalSettingsLater(local: Settings, pulled: VersionedSettings | null): boolean {
    return pulled === null || local.updatedAt > pulled.updatedAt;
}

/** The later copy wins. A later local copy keeps only the fields it edited, so that unrelated edits both survive. */
export function mergeSettings(local: Settings, pulled: VersionedSettings | null): Settings {
    if (!areLocalSettingsLater(local, pulled)) {
        return { ...local, ...pulled, pendingFields: [] };
    }
    // A later copy with no pending edit means that the server has lost it.
    const pendingFields = local.pendingFields.length > 0 ? local.pendingFields : SYNCED_FIELDS;
    const edits = Object.fromEntries(pendingFields.map((field) => [field, local[field]]));
    return { ...local, ...pulled, ...edits, updatedAt: local.updatedAt, pendingFields };
}
