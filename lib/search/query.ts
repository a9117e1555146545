import { splitWords, type Word } from './tokenizer';

export const MAX_QUERY_LENGTH = 200;

const MIN_QUERY_LENGTH = 2;
const MAX_WORD_COUNT = 10;
const STOP_WORDS = new Set(
    'an and are between difference do does for how in is of on or the to versus vs what whats which with'.split(' '),
);

/** True when `query` is too short to narrow the list. */
export function isBlankQuery(query: string): boolean {
    return query.trim().length < MIN_QUERY_LENGTH;
}

/** The words that a result must match. `isIndexedTerm` tells which pairs are also written as one word. */
export function parseQuery(query: string, isIndexedTerm: (term: string) => boolean): Word[] {
    const words = mergeCompoundWords(splitWords(query.slice(0, MAX_QUERY_LENGTH)), isIndexedTerm);
    const keywords = words.filter((word) => !isStopWord(word.join('')));
    return (keywords.length > 0 ? keywords : words).slice(0, MAX_WORD_COUNT);
}

/** Reads "multi factor" as "multi-factor", which also finds "multifactor". */
function mergeCompoundWords(words: readonly Word[], isIndexedTerm: (term: string) => boolean): Word[] {
    const mergedWords: Word[] = [];
    for (const word of words) {
        const previousWord = mergedWords.at(-1);
        if (previousWord && isIndexedTerm([...previousWord, ...word].join(''))) {
            previousWord.push(...word);
        } else {
            mergedWords.push([...word]);
        }
    }
    return mergedWords;
}

/** A single letter counts as one: it is usually the start of a word that is still being typed. */
function isStopWord(term: string): boolean {
    return STOP_WORDS.has(term) || /^[a-z]$/.test(term);
}
