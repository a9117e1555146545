import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { findSimilarPairs } from './similarity';

function getJaccardIndex(first: string[], second: string[]) {
    return first.filter((word) => second.includes(word)).length / new Set([...first, ...second]).size;
}

describe('findSimilarPairs', () => {
    it('agrees with a comparison of every pair', () => {
        const wordList = fc.subarray(['key', 'hash', 'salt', 'cipher', 'token', 'port']);
        fc.assert(
            fc.property(fc.array(wordList), (wordLists) => {
                const expectedPairs = wordLists
                    .flatMap((second, index) =>
                        wordLists
                            .slice(0, index)
                            .map((first) => ({ first, second, similarity: getJaccardIndex(first, second) })),
                    )
                    .filter(({ similarity }) => similarity >= 0.6);

                const pairs = findSimilarPairs(wordLists, (words) => words.join(' '), 0.6);
                expect(pairs).toHaveLength(expectedPairs.length);
                expect(pairs).toEqual(expect.arrayContaining(expectedPairs));
            }),
        );
    });
});
