import { expect, test } from 'vitest';
import { createTestCatalog } from '../../test/support/testCatalog';
import { computeDomainScores, computeObjectiveScores, computeScore, formatPoints } from './scoreBreakdown';

const catalog = createTestCatalog();
const answers = [
    { objectiveId: '2.1', credit: 0 },
    { objectiveId: '1.1', credit: 1 },
    { objectiveId: '1.1', credit: 0.5 },
    { objectiveId: '1.2', credit: 0 },
    { objectiveId: 'removed', credit: 1 },
];

test('the total counts every answer, also those of a removed objective', () => {
    expect(computeScore(answers)).toEqual({ points: 2.5, itemCount: 5, ratio: 0.5 });
});

test('domains are scored in syllabus order', () => {
    expect(computeDomainScores(catalog, answers)).toMatchObject([
        { domain: { id: '1.0' }, points: 1.5, itemCount: 3 },
        { domain: { id: '2.0' }, points: 0, itemCount: 1 },
    ]);
});

test('only objectives with a question are scored', () => {
    expect(computeObjectiveScores(catalog, answers.slice(0, 3))).toMatchObject([
        { objective: { id: '1.1' }, ratio: 0.75 },
        { objective: { id: '2.1' }, ratio: 0 },
    ]);
});

test.each([
    [1, 1, '1 of 1 point'],
    [7 + 1 / 3, 9, '7.3 of 9 points'],
])('%d points of %d are shown as "%s"', (points, itemCount, expected) => {
    expect(formatPoints({ points, itemCount })).toBe(expected);
});
