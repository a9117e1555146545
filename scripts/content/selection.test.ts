import { describe, expect, it } from 'vitest';

import { resolveSelection } from './selection';
import { createSources } from './testing/fixtures';

describe('resolveSelection', () => {
    it.each([
        ['2.1', ['content/cards/2.1.yaml', 'content/primers/2.1.yaml']],
        ['exercises', ['content/exercises/1.yaml', 'content/exercises/2.yaml']],
        ['form-a, acronym-cards', ['content/exams/form-a.yaml', 'content/acronym-cards.yaml']],
    ])('resolves "%s"', (selectors, expectedFiles) => {
        expect([...resolveSelection(selectors, createSources())]).toEqual(expectedFiles);
    });

    it('rejects an unknown selector', () => {
        expect(() => resolveSelection('1.1,9.9', createSources())).toThrow('"9.9"');
    });
});
