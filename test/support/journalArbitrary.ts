import * as fc from 'fast-check';
import { HOUR_MS } from '../../lib/util/time';
import { TEST_START_TIME } from './testClock';

// Few cards and coarse timestamps, so that ties and out-of-order entries are common.
const cardIds = fc.constantFrom('alpha', 'beta', 'gamma');
const timestamps = fc.nat(40).map((step) => TEST_START_TIME + step * 7 * HOUR_MS);
const commonFields = { addedAt: timestamps, syncStatus: fc.constantFrom('pending', 'acknowledged', 'rejected') };

const logs = fc.record({
    ...commonFields,
    kind: fc.constant('review'),
    cardId: cardIds,
    mode: fc.constantFrom('flash', 'quiz'),
    grade: fc.integer({ min: 1, max: 4 }),
    reviewedAt: timestamps,
    elapsedDays: fc.nat(30),
    scheduledDays: fc.nat(365),
    deviceId: fc.constantFrom('phone', 'tablet'),
    desiredRetention: fc.constantFrom(0.8, 0.9, 0.97),
    utcOffsetMinutes: fc.constantFrom(-480, 0, 330),
    durationMs: fc.nat(60_000),
});

function createEventArbitrary(type, payloadFields) {
    const payload = fc.record(payloadFields, { noNullPrototype: true });
    return fc.record({ ...commonFields, kind: fc.constant('event'), type: fc.constant(type), at: timestamps, payload });
}

const entries = fc.oneof(
    { arbitrary: logs, weight: 6 },
    createEventArbitrary('undo', { logId: fc.nat(20).map((index) => `entry-${index}`) }),
    createEventArbitrary('suspend', { cardId: cardIds, suspended: fc.boolean() }),
    createEventArbitrary('star', { cardId: cardIds, starred: fc.boolean() }),
    createEventArbitrary('future-type', { text: fc.string({ unit: 'grapheme' }) }),
);

/** Journals of mixed entries in arbitrary order, with unique ids. */
export const journalArbitrary = fc
    .array(entries, { maxLength: 40, size: 'max' })
    .map((items) => items.map((entry, index) => ({ ...entry, id: `entry-${index}` })));
