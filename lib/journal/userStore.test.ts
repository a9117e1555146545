import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { journalArbitrary } from '../../test/support/journalArbitrary';
import { createMemoryStorage, throwStorageFailure } from '../../test/support/memoryStorage';
import { createSeededValues } from '../../test/support/seedStore';
import { flushWrites, gradeCard, openTestStore } from '../../test/support/testStore';
import { GOOD, GRADES } from '../scheduling/grade';
import { undoReview } from './actions';
import { quarantineValue } from './quarantine';
import { replayJournal } from './replay';

async function createSeededStorage(reviewCount) {
    return createMemoryStorage(await createSeededValues({ reviewCount, pro: true }));
}

test('any journal reopens with the same entries and progress', async () => {
    await fc.assert(
        fc.asyncProperty(journalArbitrary, async (entries) => {
            const { store, storage } = await openTestStore();
            for (const entry of entries) {
                await store.runWrite((writer) => writer.appendEntries([entry]));
            }
            const reopened = (await openTestStore({ storage })).store;
            expect(await reopened.readEntries()).toEqual(entries);
            expect(reopened.getProgress()).toEqual(replayJournal(entries));
        }),
    );
});

test('progress equals a replay after any entries, appended one at a time', async () => {
    await fc.assert(
        fc.asyncProperty(journalArbitrary, async (entries) => {
            const { store } = await openTestStore();
            for (const entry of entries) {
                await store.runWrite((writer) => writer.appendEntries([entry]));
            }
            expect(store.getProgress()).toEqual(replayJournal(entries));
        }),
        { numRuns: 500 },
    );
});

test('a kill at any write of a session loses no grade that was reported as saved', async () => {
    // The session crosses a chunk boundary and writes snapshots.
    const initialValues = await createSeededValues({ reviewCount: 240 });
    let isSessionComplete = false;
    for (let allowedWriteCount = 0; !isSessionComplete; allowedWriteCount++) {
        const { store, storage } = await openTestStore({ storage: createMemoryStorage(new Map(initialValues)) });
        let writeCount = 0;
        storage.beforeWrite = () => ++writeCount > allowedWriteCount && throwStorageFailure();
        const savedIds = [];
        try {
            for (let index = 0; index < 120; index++) {
                savedIds.push((await gradeCard(store, `card-${index % 9}`, GRADES[index % 4])).id);
                if (index === 5) {
                    await undoReview(store, savedIds[index]);
                }
            }
            isSessionComplete = true;
        } catch (error) {
            expect(error.message).toBe('Injected storage failure');
        }

        const reopened = (await openTestStore({ storage: createMemoryStorage(new Map(storage.values)) })).store;
        const entries = await reopened.readEntries();
        const logIds = entries.filter((entry) => entry.kind === 'review').map((entry) => entry.id);
        expect(logIds.slice(240)).toEqual(savedIds);
        expect(reopened.getProgress()).toEqual(replayJournal(entries));
    }
});

describe('with 100,000 reviews', async () => {
    const values = await createSeededValues({ reviewCount: 100_000, pro: true });
    const byteCounts = [...values.values()].map((value) => Buffer.byteLength(value));

    test('the store takes at most 10 MB', () => {
        expect(byteCounts.reduce((total, count) => total + count)).toBeLessThanOrEqual(10_000_000);
    });

    test('no value exceeds 256 kB', () => {
        expect(Math.max(...byteCounts)).toBeLessThanOrEqual(256_000);
    });

    test('all reload from a store that refuses values over 2 MB', async () => {
        const storage = createMemoryStorage(new Map(values));
        storage.beforeRead = (key) => values.get(key)?.length > 2_000_000 && throwStorageFailure();
        const { store } = await openTestStore({ storage });
        expect(await store.readEntries()).toHaveLength(100_000);
    });

    test('start-up reads one journal chunk', async () => {
        const storage = createMemoryStorage(new Map(values));
        const readKeys = [];
        storage.beforeRead = (key) => readKeys.push(key);
        await openTestStore({ storage });
        expect(readKeys.filter((key) => key.startsWith('journal/'))).toHaveLength(1);
    });

    test('undoing grades, and the start after it, read only the newest chunks', async () => {
        const { store, storage } = await openTestStore({ storage: createMemoryStorage(new Map(values)) });
        const [cardId] = store.getProgress().cardStates.keys();
        const initialState = store.getProgress().cardStates.get(cardId);
        storage.beforeRead = (key) => key === 'journal/0' && throwStorageFailure();
        const logs = [await gradeCard(store, cardId, GOOD), await gradeCard(store, cardId, GOOD)];
        await undoReview(store, logs[1].id);
        await undoReview(store, logs[0].id);
        expect(store.getProgress().cardStates.get(cardId)).toEqual(initialState);
        expect((await openTestStore({ storage })).store.getProgress()).toEqual(store.getProgress());
    });

    test('a grade is one write', async () => {
        const { store, storage } = await openTestStore({ storage: createMemoryStorage(new Map(values)) });
        const writtenKeys = [];
        storage.beforeWrite = (key) => writtenKeys.push(key);
        await gradeCard(store, 'card', GOOD);
        await flushWrites(store);
        expect(writtenKeys).toHaveLength(1);
    });
});

describe('the snapshot', () => {
    test.each([
        ['missing', (values) => values.delete('snapshot/0')],
        ['truncated', (values) => values.set('snapshot/0', values.get('snapshot/0').slice(0, 500))],
        ['altered', (values) => values.set('snapshot/0', values.get('snapshot/0').replace('"review"', '"learning"'))],
        [
            'from another journal',
            async (values) =>
                values.set('snapshot/0', (await createSeededValues({ reviewCount: 300, seed: 2 })).get('snapshot/0')),
        ],
    ])('is rebuilt when it is %s', async (_description, corruptSnapshot) => {
        const storage = await createSeededStorage(600);
        await corruptSnapshot(storage.values);
        const { store } = await openTestStore({ storage });
        expect(store.getProgress()).toEqual(replayJournal(await store.readEntries()));
    });

    test('does not bring back removed entries', async () => {
        const { store, storage } = await openTestStore({ storage: await createSeededStorage(600) });
        storage.beforeWrite = (key, value) => key.startsWith('snapshot/') && value !== null && throwStorageFailure();
        await store.runWrite((writer) => writer.removeEntries((entry) => entry.grade === GOOD));
        const reopened = (await openTestStore({ storage })).store;
        expect(reopened.getProgress()).toEqual(replayJournal(await reopened.readEntries()));
    });
});

describe('a failed write', () => {
    test('rejects and leaves progress unchanged', async () => {
        const { store, storage } = await openTestStore();
        storage.beforeWrite = throwStorageFailure;
        await expect(gradeCard(store, 'card', GOOD)).rejects.toThrow('Injected storage failure');
        expect(store.getProgress().cardStates.size).toBe(0);
    });

    test('of an undo leaves the grade in effect', async () => {
        const { store, storage } = await openTestStore();
        const log = await gradeCard(store, 'card', GOOD);
        storage.beforeWrite = throwStorageFailure;
        await expect(undoReview(store, log.id)).rejects.toThrow('Injected storage failure');
        expect(store.getProgress().cardStates.has('card')).toBe(true);
    });

    test('can be retried without a duplicate', async () => {
        const { store, storage } = await openTestStore();
        storage.beforeWrite = throwStorageFailure;
        await gradeCard(store, 'card', GOOD).catch(() => {});
        storage.beforeWrite = () => {};
        await gradeCard(store, 'card', GOOD);
        expect(await (await openTestStore({ storage })).store.readEntries()).toHaveLength(1);
    });
});

describe('opening refuses and overwrites nothing', () => {
    test.each([
        [
            'read-failed',
            'journal/0',
            (storage, key) => (storage.beforeRead = (readKey) => readKey === key && throwStorageFailure()),
        ],
        ['corrupt-value', 'journal/0', (storage, key) => storage.values.set(key, storage.values.get(key).slice(0, -9))],
        ['corrupt-value', 'record/settings', (storage, key) => storage.values.set(key, '')],
        ['newer-format', 'format-version', (storage, key) => storage.values.set(key, '2')],
    ])('on %s at %s', async (code, key, injectFault) => {
        const storage = await createSeededStorage(50);
        injectFault(storage, key);
        const valuesBefore = new Map(storage.values);
        await expect(openTestStore({ storage })).rejects.toMatchObject({ code, key });
        expect(storage.values).toEqual(valuesBefore);
    });
});

test('quarantine keeps the corrupt text and lets the other chunks open', async () => {
    const storage = await createSeededStorage(600);
    storage.values.set('journal/1', 'corrupt text');
    await quarantineValue(storage, 'journal/1');
    const { store } = await openTestStore({ storage });
    expect(await store.readEntries()).toHaveLength(350);
    expect([...storage.values.values()]).toContain('corrupt text');
});
