import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { matchItem, orderItem, selectItem, tableItem, testForm } from '../../test/support/examFixtures';
import { getAnswerKey, getCompletion, scoreResponse } from './scoring';

const EXPECTED_KEYS = { choice: [2], select: [0, 3], match: [0, 1, 1, 0], order: [0, 1, 2, 3], table: [1, 0, 1] };

describe.each(testForm.items)('an item of type $type', (item) => {
    test('has the key that its content states', () => {
        expect(getAnswerKey(item)).toEqual(EXPECTED_KEYS[item.type]);
    });

    test('earns full credit for its key', () => {
        expect(scoreResponse(item, EXPECTED_KEYS[item.type])).toBe(1);
    });

    test('earns nothing when untouched', () => {
        expect(scoreResponse(item, [])).toBe(0);
    });
});

test.each([
    ['one of two options', selectItem, [0, 1], 0.5],
    ['three of four entries', matchItem, [0, 1, 1, 1], 0.75],
    ['two steps swapped', orderItem, [1, 0, 2, 3], 0.5],
    ['only the first step', orderItem, [0], 0.25],
    ['one blank filled', tableItem, [null, 0], 1 / 3],
])('%s earns partial credit', (_name, item, response, expected) => {
    expect(scoreResponse(item, response)).toBe(expected);
});

test('choosing every option earns no more than a random guess', () => {
    expect(scoreResponse(selectItem, [0, 1, 2, 3, 4])).toBe(2 / 5);
});

test('a selection earns full credit only for exactly the correct options, in any order', () => {
    fc.assert(
        fc.property(fc.shuffledSubarray([0, 1, 2, 3, 4]), (response) => {
            expect(scoreResponse(selectItem, response) === 1).toBe([...response].sort().join() === '0,3');
        }),
    );
});

test.each([
    [[], 'unanswered'],
    [[null, null, 0], 'incomplete'],
    [[0, 0, 0], 'answered'],
])('the table response %j is %s', (response, expected) => {
    expect(getCompletion(tableItem, response)).toBe(expected);
});
