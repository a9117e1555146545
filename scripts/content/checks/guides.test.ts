import { describe, expect, it } from 'vitest';

import { createPrimer, createSources, listMessages } from '../testing/fixtures';
import { checkGuides } from './guides';

describe('checkGuides', () => {
    it.each([330, 480])('accepts a primer of %i words', (wordCount) => {
        expect(checkGuides(createSources({ primers: [createPrimer(wordCount)] }))).toEqual([]);
    });

    it.each([329, 481])('rejects a primer of %i words', (wordCount) => {
        const problems = checkGuides(createSources({ primers: [createPrimer(wordCount)] }));
        expect(listMessages(problems)).toEqual([`has ${wordCount} words; expected 330 to 480`]);
    });

    it('rejects Markdown', () => {
        const primer = createPrimer();
        const problems = checkGuides(
            createSources({ primers: [{ ...primer, summary: `**Salt** ${primer.summary}` }] }),
        );
        expect(listMessages(problems)).toEqual([expect.stringContaining('"**Salt**" is Markdown')]);
    });

    it('rejects a Markdown list marker at the start of a later paragraph', () => {
        const section = { heading: 'Heading', body: 'First.\n\n- Second.' };
        const problems = checkGuides(createSources({ primers: [{ ...createPrimer(), sections: [section] }] }));
        expect(listMessages(problems)).toEqual([expect.stringContaining('"- Second." is Markdown')]);
    });
});
