import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { readBuiltContent } from '../../test/support/builtContent';
import { completeExam, testForm } from '../../test/support/examFixtures';
import { openTestStore } from '../../test/support/testStore';
import { formatTimestamp } from '../format/dates';
import { EMPTY_PROGRESS } from '../journal/progress';
import { countJsonBytes, MAX_PAYLOAD_BYTES } from '../sync/protocol/limits';
import { encodeEvent, eventSchema } from '../sync/protocol/wireEntries';
import { DAY_MS } from '../util/time';
import { listExamResults } from './examResults';
import { computeScore } from './scoreBreakdown';

async function createResultEvent(form) {
    const { store } = await openTestStore();
    await completeExam(store, form);
    return (await store.readEntries())[0];
}

function parseEvents(otherEvents) {
    return listExamResults({ ...EMPTY_PROGRESS, otherEvents });
}

const validEvent = await createResultEvent(testForm);
const validAnswer = validEvent.payload.answers[0];

function parseChangedPayload(changes) {
    return parseEvents([{ ...validEvent, payload: { ...validEvent.payload, ...changes } }]);
}

test('attempts are numbered per form and listed newest first', async () => {
    const { store } = await openTestStore();
    await completeExam(store, testForm);
    await completeExam(store, { ...testForm, id: 'other-form' });
    await completeExam(store, testForm);
    expect(listExamResults(store.getProgress())).toMatchObject([
        { formId: 'test-form', attemptNumber: 2 },
        { formId: 'other-form', attemptNumber: 1 },
        { formId: 'test-form', attemptNumber: 1 },
    ]);
});

test('a retake stays a retake when the clock was set back before it', async () => {
    const { store, clock } = await openTestStore();
    await completeExam(store, testForm);
    clock.advanceBy(-DAY_MS);
    const retakeId = await completeExam(store, testForm);
    expect(listExamResults(store.getProgress())[0]).toMatchObject({ id: retakeId, attemptNumber: 2 });
});

test.each(readBuiltContent('exams'))('a complete result of $id fits the sync limit', async (form) => {
    expect(countJsonBytes((await createResultEvent(form)).payload)).toBeLessThan(MAX_PAYLOAD_BYTES);
});

test('a result is unchanged by the sync encoding', () => {
    const receivedEvent = eventSchema.parse(JSON.parse(JSON.stringify(encodeEvent(validEvent))));
    expect(parseEvents([receivedEvent])).toEqual([{ ...validEvent.payload, id: validEvent.id, attemptNumber: 1 }]);
});

test.each([
    ['no form id', { formId: undefined }],
    ['an object for a title', { formTitle: {} }],
    ['a date out of range', { finishedAt: 1e20 }],
    ['a negative duration', { elapsedMs: -1 }],
    ['no answers', { answers: [] }],
    ['a null answer', { answers: [null] }],
    ['a credit above 1', { answers: [{ ...validAnswer, credit: 2 }] }],
    ['a response that is not a list of indexes', { answers: [{ ...validAnswer, response: ['length'] }] }],
])('a payload with %s is ignored', (_name, changes) => {
    expect(parseChangedPayload(changes)).toEqual([]);
});

test('any value in any field gives either no result or one that can be displayed', () => {
    fc.assert(
        fc.property(fc.constantFrom(...Object.keys(validEvent.payload)), fc.jsonValue(), (field, value) => {
            for (const result of parseChangedPayload({ [field]: value })) {
                expect(computeScore(result.answers).ratio).not.toBeNaN();
                expect(() => formatTimestamp(result.finishedAt)).not.toThrow();
            }
        }),
    );
});
