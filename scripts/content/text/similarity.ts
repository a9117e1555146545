import { extractKeywords } from './words';

export interface SimilarPair<Item> {
    first: Item;
    second: Item;
    /** The Jaccard index of the two keyword sets. */
    similarity: number;
}

/** Uses an inverted index, because intersecting every pair of a few thousand prompts takes seconds. */
export function findSimilarPairs<Item>(
    items: Item[],
    getText: (item: Item) => string,
    minSimilarity: number,
): SimilarPair<Item>[] {
    const keywordSets = items.map((item) => extractKeywords(getText(item)));
    const indexesByKeyword = new Map<string, number[]>();
    const pairs: SimilarPair<Item>[] = [];

    for (const [index, keywords] of keywordSets.entries()) {
        const sharedCountByIndex = new Map<number, number>();
        for (const keyword of keywords) {
            const earlierIndexes = indexesByKeyword.get(keyword) ?? [];
            for (const earlierIndex of earlierIndexes) {
                sharedCountByIndex.set(earlierIndex, (sharedCountByIndex.get(earlierIndex) ?? 0) + 1);
            }
            indexesByKeyword.set(keyword, [...earlierIndexes, index]);
        }
        for (const [earlierIndex, sharedCount] of sharedCountByIndex) {
            const similarity = sharedCount / (keywords.size + keywordSets[earlierIndex].size - sharedCount);
            if (similarity >= minSimilarity) {
                pairs.push({ first: items[earlierIndex], second: items[index], similarity });
            }
        }
    }
    return pairs;
}
