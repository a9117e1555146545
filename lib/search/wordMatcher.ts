import type { default as MiniSearch, Query, SearchResult } from 'minisearch';
import { createRange } from '../util/collections';
import type { SearchFields } from './documents';
import type { Word } from './tokenizer';

const MIN_PREFIX_LENGTH = 2;
/** Two letters start some word of nearly every card, so they are a prefix only in these fields. */
const SHORT_PREFIX_FIELDS: (keyof SearchFields)[] = ['answer', 'topic'];
/** MAC is not the start of "machine", but CERT usually is the start of "certificate". */
const MIN_ACRONYM_PREFIX_LENGTH = 4;
const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 7;

/** Finds `word` whole or as a prefix, singular or plural. A term of `acronyms` is never a plural. */
export function findWordMatches(engine: MiniSearch, word: Word, acronyms: ReadonlySet<string>): SearchResult[] {
    const term = word.join('');
    const spellings = acronyms.has(term) ? [term] : [...new Set([term, removePluralSuffix(term)])];
    const prefix = (spelling: string): boolean =>
        spelling.length >= (acronyms.has(spelling) ? MIN_ACRONYM_PREFIX_LENGTH : MIN_PREFIX_LENGTH);
    const queries =
        term.length > MIN_PREFIX_LENGTH
            ? spellings
            : [
                  { queries: spellings, prefix: false },
                  { queries: spellings, fields: SHORT_PREFIX_FIELDS },
              ];
    const matches = engine.search({ queries }, { prefix });
    if (word.length === 1) {
        return matches;
    }
    // A compound word also matches its parts in sequence: "zero-trust" finds "zero trust".
    const matchedIds = new Set(matches.map((match) => match.id));
    const filter = (match: SearchResult): boolean => !matchedIds.has(match.id) && match.normalizedText.includes(term);
    return [...matches, ...engine.search({ combineWith: 'AND', queries: word }, { prefix, filter })];
}

/** For a `word` that matches nothing: the matches of its likeliest correction. */
export function findCorrectedMatches(engine: MiniSearch, word: Word): SearchResult[] {
    for (const correction of listCorrections(word)) {
        const matches = engine.search(correction);
        if (matches.length > 0) {
            return matches;
        }
    }
    return [];
}

/** Likeliest first. A number is never corrected: port 8443 is not port 443. */
function listCorrections(word: Word): Query[] {
    const term = word.join('');
    if (term.length < MIN_LENGTH_FOR_ONE_TYPO || /^\d+$/.test(term)) {
        return [];
    }
    const splits = createRange(term.length - 1).map((index) => [term.slice(0, index + 1), term.slice(index + 1)]);
    return [
        // Swapped letters, as in "oscp", which fuzzy search counts as two edits.
        { queries: splits.map(([head, tail]) => head.slice(0, -1) + tail[0] + head.slice(-1) + tail.slice(1)) },
        { queries: [term], fuzzy: 1 },
        // Two words written as one, as in "zerotrust" or "SSL/TLS".
        { queries: splits.map((queries) => ({ combineWith: 'AND', queries })) },
        ...(term.length >= MIN_LENGTH_FOR_TWO_TYPOS ? [{ queries: [term], fuzzy: 2 }] : []),
    ];
}

/** Handles "policies", "hashes" and "VPNs". */
function removePluralSuffix(term: string): string {
    if (/..ies$/.test(term)) {
        return `${term.slice(0, -3)}y`;
    }
    if (/..(ss|us|x|ch|sh)es$/.test(term)) {
        return term.slice(0, -2);
    }
    return /..[^s]s$/.test(term) ? term.slice(0, -1) : term;
}
