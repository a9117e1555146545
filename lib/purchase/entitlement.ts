import { defineRecord } from '../storage/records';

/** The device's cached copy of what the store last said. It is never synced or backed up. */
export interface Entitlement {
    pro: boolean;
    verifiedAt: number;
    source: 'purchase' | 'restore';
}

/** Null until the first purchase or restore. */
export const ENTITLEMENT_RECORD = defineRecord<Entitlement | null>('entitlement', null);
