import { describe, expect, it } from 'vitest';

import { countSentences } from './words';

describe('countSentences', () => {
    it.each([
        ['Salt it. Then hash it! Why? Speed.', 4],
        ['802.1X guards the port of a U.S. Navy switch at 2 a.m. Monday.', 1],
        ['The request /item?ID=1 reads ../.. Windows files.', 1],
    ])('counts "%s" as %i', (text, expectedCount) => {
        expect(countSentences(text)).toBe(expectedCount);
    });
});
