import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { journalArbitrary } from '../../test/support/journalArbitrary';
import { EMPTY_PROGRESS } from './progress';
import { foldEntries, refoldEntries, replayJournal, requiresRefold } from './replay';

test('replay does not depend on the order of the entries', () => {
    fc.assert(
        fc.property(journalArbitrary, (entries) => {
            expect(replayJournal([...entries].reverse())).toEqual(replayJournal(entries));
        }),
    );
});

test('folding in batches equals a full replay', () => {
    fc.assert(
        fc.property(journalArbitrary, fc.integer({ min: 1, max: 6 }), (entries, batchSize) => {
            let progress = EMPTY_PROGRESS;
            for (let offset = 0; offset < entries.length; offset += batchSize) {
                const batch = entries.slice(offset, offset + batchSize);
                progress = requiresRefold(progress, batch)
                    ? refoldEntries(progress, entries.slice(0, offset), batch)
                    : foldEntries(progress, batch);
            }
            expect(progress).toEqual(replayJournal(entries));
        }),
        { numRuns: 500 },
    );
});

test('an undone log has no effect on card states or daily activity', () => {
    fc.assert(
        fc.property(journalArbitrary, (entries) => {
            const undoneIds = entries.filter((entry) => entry.type === 'undo').map((entry) => entry.payload.logId);
            const survivors = entries.filter((entry) => entry.kind === 'review' && !undoneIds.includes(entry.id));
            const actual = replayJournal(entries);
            const expected = replayJournal(survivors);
            expect([actual.cardStates, actual.activityByDay]).toEqual([expected.cardStates, expected.activityByDay]);
        }),
    );
});

test('replay ignores the logged elapsedDays and scheduledDays', () => {
    fc.assert(
        fc.property(journalArbitrary, (entries) => {
            const altered = entries.map((entry) => ({ ...entry, elapsedDays: 99, scheduledDays: 99 }));
            expect(replayJournal(altered)).toEqual(replayJournal(entries));
        }),
    );
});

test.each(['suspend', 'star', 'undo'])('a %s event with a malformed payload has no effect', (type) => {
    const event = { kind: 'event', id: 'event', type, at: 1, payload: { cardId: 7, logId: null } };
    expect(replayJournal([event])).toEqual(EMPTY_PROGRESS);
});
