import { expect, test } from 'vitest';
import { readBuiltContent } from '../../test/support/builtContent';
import { choiceItem, matchItem, orderItem, selectItem, tableItem, testForm } from '../../test/support/examFixtures';
import { getFingerprint } from './fingerprint';

test.each([
    ['the prompt', choiceItem, { prompt: 'Another prompt' }],
    ['the exhibit', choiceItem, { exhibit: 'A log line' }],
    ['the key', choiceItem, { correctIndex: 0 }],
    ['an option', choiceItem, { options: ['A', 'B', 'C', 'E'] }],
    ['the order of the options', selectItem, { options: [...selectItem.options].reverse() }],
    ['a category', matchItem, { categories: ['Preventive', 'Corrective'] }],
    ['the order of the steps', orderItem, { steps: [...orderItem.steps].reverse() }],
    ['the order of the rows', tableItem, { rows: [...tableItem.rows].reverse() }],
])('changing %s changes the fingerprint', (_name, item, changes) => {
    expect(getFingerprint({ ...item, ...changes })).not.toBe(getFingerprint(item));
});

test('editing an explanation, the notes or the source keeps the fingerprint', () => {
    const changes = { explanation: 'Clearer', optionNotes: ['a', 'b', '', 'd'], source: 'RFC 1', glossaryIndexes: [4] };
    expect(getFingerprint({ ...choiceItem, ...changes })).toBe(getFingerprint(choiceItem));
});

test('fingerprints keep the values that saved results hold', () => {
    expect(testForm.items.map(getFingerprint)).toMatchInlineSnapshot(`
      [
        2720843869,
        1588490432,
        2381235174,
        2344344184,
        63321953,
      ]
    `);
});

test('no two built items share a fingerprint', () => {
    const items = readBuiltContent('exams').flatMap((form) => form.items);
    expect(new Set(items.map(getFingerprint)).size).toBe(items.length);
});
