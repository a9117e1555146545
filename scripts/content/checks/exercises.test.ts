import { describe, expect, it } from 'vitest';

import {
    createMatchItem,
    createOrderItem,
    createSelectItem,
    createSources,
    createSourcesWithItems,
    createTableItem,
    listMessages,
} from '../testing/fixtures';
import { checkExercises } from './exercises';

const table = createTableItem();
const exercise = { ...createOrderItem(), file: 'content/exercises/1.yaml', id: 'x-response', title: 'Response' };

describe('checkExercises', () => {
    it('accepts a valid item of each type', () => {
        expect(
            checkExercises(createSourcesWithItems(createSelectItem(), createMatchItem(), createOrderItem(), table)),
        ).toEqual([]);
    });

    it.each([
        ['has 1 correct options; expected 2 to 4', createSelectItem(['Lock'])],
        ['prompt must give the number of correct options: "Choose three."', createSelectItem(['Lock', 'Gate', 'Wall'])],
        [
            'category "Detective" is not in categories',
            { ...createMatchItem(), categories: ['Preventive', 'Corrective'] },
        ],
        [
            'step "Finally, recover" reveals its position',
            createOrderItem(['Prepare', 'Detect', 'Contain', 'Finally, recover']),
        ],
        ['row "Rule 1" has 2 cells; expected 1', { ...table, columns: ['Port'] }],
        ['has 2 blanks; expected 3 to 10', { ...table, rows: table.rows.slice(1) }],
    ])('reports: %s', (expectedMessage, item) => {
        expect(listMessages(checkExercises(createSourcesWithItems(item)))).toContain(expectedMessage);
    });

    it.each([
        ['objective 2.1 belongs in content/exercises/2.yaml', { ...exercise, objective: '2.1' }],
        ['id must start with "x-"', { ...exercise, id: 'response' }],
    ])('reports for a standalone exercise: %s', (expectedMessage, invalidExercise) => {
        expect(listMessages(checkExercises(createSources({ exercises: [invalidExercise] })))).toEqual([
            expectedMessage,
        ]);
    });
});
