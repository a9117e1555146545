import type { SearchResult } from 'minisearch';
import { sumBy } from '../util/math';
import { normalizeText, splitWords } from './tokenizer';

/** When no document has every word, a result must still have this share of them. */
const MIN_MATCHED_WORD_RATIO = 0.5;

export interface RankedMatch {
    id: number;
    matchedWordCount: number;
    hasPhrase: boolean;
    score: number;
}

/**
 * Scores the documents that have the query's rarest word, which carries most of its meaning.
 * Those that hold `query` as a phrase come first.
 */
export function rankMatches(matchesByWord: readonly SearchResult[][], query: string): RankedMatch[] {
    const phrase = splitWords(query).length > 1 ? normalizeText(query) : null;
    const scoresByWord = matchesByWord.map((matches) => new Map(matches.map(({ id, score }) => [id, score])));
    const [rarestWordMatches = []] = matchesByWord
        .filter((matches) => matches.length > 0)
        .sort((left, right) => left.length - right.length);
    return rarestWordMatches
        .map(({ id, normalizedText }) => ({
            id,
            matchedWordCount: scoresByWord.filter((scores) => scores.has(id)).length,
            hasPhrase: phrase !== null && normalizedText.includes(phrase),
            score: sumBy(scoresByWord, (scores) => scores.get(id) ?? 0),
        }))
        .sort((left, right) => Number(right.hasPhrase) - Number(left.hasPhrase) || right.score - left.score);
}

/** Keeps the matches with the most words: all `wordCount` of them, whenever a document has them all. */
export function selectBestMatches(matches: readonly RankedMatch[], wordCount: number): RankedMatch[] {
    const requiredCount = Math.max(
        wordCount * MIN_MATCHED_WORD_RATIO,
        ...matches.map((match) => match.matchedWordCount),
    );
    return matches.filter((match) => match.matchedWordCount >= requiredCount);
}
