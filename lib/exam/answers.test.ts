import { expect, test } from 'vitest';
import { selectItem, testForm } from '../../test/support/examFixtures';
import { createAnswer, filterAnswerIndexes, getOutcome, listUnfinishedIndexes, resolveAnswerFilter } from './answers';

const RESPONSES = [[2], [0], [1, 0, 0, 1], [], [1, 0, 1]];
const answers = testForm.items.map((item, index) => createAnswer(item, RESPONSES[index]));

test.each([
    [[3, 0], 'correct'],
    [[0, 1], 'partial'],
    [[1, 2], 'incorrect'],
    [[], 'unanswered'],
])('the selection %j is %s', (response, expected) => {
    expect(getOutcome(createAnswer(selectItem, response))).toBe(expected);
});

test('every answer below full credit is missed', () => {
    expect(filterAnswerIndexes(answers, 'missed')).toEqual([1, 2, 3]);
});

test('incomplete and unanswered items are unfinished, and wrong ones are not', () => {
    expect(listUnfinishedIndexes(testForm, answers)).toEqual([1, 3]);
});

test.each([
    ['missed', 'missed'],
    ['flagged', 'all'],
    ['constructor', 'all'],
    [undefined, 'all'],
])('with nothing flagged, the filter parameter %s resolves to %s', (name, expected) => {
    expect(resolveAnswerFilter(answers, name)).toBe(expected);
});
