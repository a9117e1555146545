import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
    createOptions,
    createSelectItem,
    createSourcesWithCard,
    createSourcesWithItems,
    createTableItem,
    listMessages,
} from '../testing/fixtures';
import { checkOptions } from './options';

function checkLengths(answerLength: number, wrongLength: number) {
    return checkOptions(
        createSourcesWithCard(createOptions('a'.repeat(answerLength), 'b', 'c'.repeat(wrongLength), 'd')),
    );
}

describe('checkOptions', () => {
    it('allows an answer exactly 20% longer than the longest wrong option, and no longer', () => {
        fc.assert(
            fc.property(fc.integer({ min: 1, max: 15 }), (scale) => {
                expect(checkLengths(6 * scale, 5 * scale)).toHaveLength(0);
                expect(checkLengths(6 * scale + 1, 5 * scale)).toHaveLength(1);
            }),
        );
    });

    it('applies the length rule to a select item', () => {
        const problems = checkOptions(createSourcesWithItems(createSelectItem(['Lock', 'Reinforced gate'])));
        expect(listMessages(problems)).toEqual([expect.stringContaining('over 20% longer')]);
    });

    it('exempts table blanks from the length rule', () => {
        expect(checkOptions(createSourcesWithItems(createTableItem()))).toEqual([]);
    });

    it('rejects options that differ only in case', () => {
        const problems = checkOptions(createSourcesWithCard(createOptions('Fence', 'Guard', 'fence', 'Alarm')));
        expect(listMessages(problems)).toEqual(['option "fence" is repeated']);
    });
});
