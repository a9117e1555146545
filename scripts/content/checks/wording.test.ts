import { describe, expect, it } from 'vitest';

import { createChoiceItem, createSourcesWithCard, createSourcesWithItems } from '../testing/fixtures';
import { checkWording } from './wording';

describe('checkWording', () => {
    it.each([
        { prompt: 'Which of the following is a fence?' },
        { prompt: 'Which control is NOT physical?' },
        { answer: 'All of the above' },
        { explanation: 'Option B is a person.' },
        { explanation: 'The last option is a person.' },
    ])('rejects a card with %o', (fields) => {
        expect(checkWording(createSourcesWithCard(fields))).toMatchObject([{ id: 'perimeter' }]);
    });

    it.each([
        { prompt: 'A guard is not on duty. Which control remains?' },
        { explanation: 'Staff answer a challenge, and the first choice AES stays.' },
    ])('accepts a card with %o', (fields) => {
        expect(checkWording(createSourcesWithCard(fields))).toEqual([]);
    });

    it('lets an exam item refer to its options', () => {
        const item = createChoiceItem({ prompt: 'Which of the following is best?' });
        expect(checkWording(createSourcesWithItems(item))).toEqual([]);
    });
});
