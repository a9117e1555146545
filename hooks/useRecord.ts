import { useSyncExternalStore } from 'react';
import { useUserStore } from '../contexts/UserStoreContext';
import { ENTITLEMENT_RECORD } from '../lib/purchase/entitlement';
import { SETTINGS_RECORD, type Settings } from '../lib/settings/settings';
import type { RecordDefinition } from '../lib/storage/records';

export function useRecord<Value>(definition: RecordDefinition<Value>): Value {
    const store = useUserStore();
    return useSyncExternalStore(store.subscribe, () => store.getRecord(definition));
}

/** Re-renders only when this one setting changes. */
export function useSetting<Field extends keyof Settings>(field: Field): Settings[Field] {
    const store = useUserStore();
    return useSyncExternalStore(store.subscribe, () => store.getRecord(SETTINGS_RECORD)[field]);
}

export function useIsPro(): boolean {
    return useRecord(ENTITLEMENT_RECORD)?.pro ?? false;
}
