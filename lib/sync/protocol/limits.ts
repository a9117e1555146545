import { MINUTE_MS, SECOND_MS } from '../../util/time';

/** These two limits hold for a push and for a pulled page. */
export const MAX_ENTRIES_PER_CALL = 2000;
export const MAX_BODY_BYTES = 1_000_000;

/** The share of a body that entries may fill. The rest is reserved for settings and the other fields. */
export const MAX_BATCH_BYTES = MAX_BODY_BYTES - 1000;

/** Twice the size of the largest payload, a practice exam's result. */
export const MAX_PAYLOAD_BYTES = 32_000;
export const MAX_PAYLOAD_DEPTH = 16;

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** A device clock that is off by more than this gets a notice, and a change this large restamps the outbox. */
export const MAX_CLOCK_ERROR_MS = 5 * MINUTE_MS;

export const CODE_LENGTH = 8;
export const CODE_LIFETIME_MS = 10 * MINUTE_MS;

const NON_ASCII_RUNS = /[\u0080-\uffff]+/g;

/** The UTF-8 size of `value` as JSON. Only non-ASCII runs are encoded, because most entries have none. */
export function countJsonBytes(value: object): number {
    const json = JSON.stringify(value);
    const nonAscii = json.match(NON_ASCII_RUNS)?.join('');
    return nonAscii ? json.length - nonAscii.length + new TextEncoder().encode(nonAscii).length : json.length;
}
