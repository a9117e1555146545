import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { matchItem, tableItem, TEST_SEED } from '../../test/support/examFixtures';
import { findNextEmptyBlank, listBlankFields, listFieldGroups } from './blanks';
import { fillBlank } from './responses';
import { scoreResponse } from './scoring';

const tableBlanks = listBlankFields(listFieldGroups(tableItem, TEST_SEED));

function listLabels(item) {
    return listFieldGroups(item, TEST_SEED).map(({ title, fields }) => [title, fields.map((field) => field.label)]);
}

test('each row of a table is a group with a field per column', () => {
    expect(listLabels(tableItem)).toEqual([
        ['Rule 1', ['Port', 'Action']],
        ['Rule 2', ['Port', 'Action']],
    ]);
});

test('a table of one column is one group with a field per row', () => {
    const rows = tableItem.rows.map(({ label, cells }) => ({ label, cells: [cells[1]] }));
    expect(listLabels({ ...tableItem, columns: ['Action'], rows })).toEqual([['Action', ['Rule 1', 'Rule 2']]]);
});

test('filling each displayed blank correctly earns full credit under any seed', () => {
    fc.assert(
        fc.property(fc.constantFrom(matchItem, tableItem), fc.nat(), (item, seed) => {
            let response = [];
            for (const blank of listBlankFields(listFieldGroups(item, seed))) {
                response = fillBlank(response, blank.blankIndex, blank.correctIndex);
            }
            expect(scoreResponse(item, response)).toBe(1);
        }),
    );
});

test('the next empty blank follows the current one', () => {
    expect(findNextEmptyBlank(tableBlanks, [null, 0], tableBlanks[1])).toBe(tableBlanks[2]);
});

test('after the last blank comes one that was skipped', () => {
    expect(findNextEmptyBlank(tableBlanks, [null, 0, 0], tableBlanks[2])).toBe(tableBlanks[0]);
});

test('a complete response has no next blank', () => {
    expect(findNextEmptyBlank(tableBlanks, [0, 0, 0])).toBeUndefined();
});
