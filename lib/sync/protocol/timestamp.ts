import { z } from 'zod';

const MAX_TIMESTAMP = Date.parse('9999-12-31T23:59:59.999Z');

/** Parses an ISO 8601 date and time to epoch milliseconds. */
export const timestampSchema = z.iso
    .datetime({ offset: true })
    .transform((text) => Date.parse(text))
    .pipe(z.number().min(0).max(MAX_TIMESTAMP));

/** `toJSON` returns null where `toISOString` throws, so an invalid time fails its own entry and not the batch. */
export function encodeTimestamp(timestamp: number): string {
    return new Date(timestamp).toJSON();
}
