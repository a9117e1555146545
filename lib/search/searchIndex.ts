import MiniSearch from 'minisearch';
import type { Bank, Card, GlossaryEntry } from '../content/types';
import { yieldToEventLoop } from '../util/async';
import {
    createCardFields,
    createGlossaryFields,
    FIELD_BOOSTS,
    normalizeEntry,
    type NormalizedEntry,
    type SearchFields,
} from './documents';
import { parseQuery } from './query';
import { rankMatches, selectBestMatches } from './ranking';
import { normalizeText, splitWords, tokenizeText } from './tokenizer';
import { findCorrectedMatches, findWordMatches } from './wordMatcher';

const DOCUMENTS_PER_SLICE = 25;
const MAX_DEFINITION_COUNT = 3;

export interface Matches<Item> {
    /** Best first. */
    items: readonly Item[];
    /** True when a word was corrected or left out to find them. */
    isApproximate: boolean;
}

export interface SearchResults {
    /** Includes locked cards: `filterCards` counts and removes them. */
    cards: Matches<Card>;
    glossary: Matches<GlossaryEntry>;
    /** The entries that the query names, by acronym or by the start of the expansion. */
    definitions: readonly GlossaryEntry[];
}

export interface SearchIndex {
    findMatches(query: string): SearchResults;
}

/** Indexes the whole bank, so a purchase needs no rebuild. */
export async function buildSearchIndex(bank: Bank): Promise<SearchIndex> {
    const glossary = bank.glossary.map(normalizeEntry);
    const engine = await indexDocuments(bank, glossary);
    // Only those that cards use: the rest, such as CERT and MAN, are more often meant as ordinary words.
    const acronyms = new Set(
        bank.cards.flatMap((card) => card.glossaryIndexes.map((index) => glossary[index].acronym)),
    );

    function findMatches(query: string): SearchResults {
        const words = parseQuery(query, (term) => engine.search(term).length > 0);
        const directMatches = words.map((word) => findWordMatches(engine, word, acronyms));
        const hasTypo = directMatches.some((matches) => matches.length === 0);
        const matchesByWord = directMatches.map((matches, index) =>
            matches.length > 0 ? matches : findCorrectedMatches(engine, words[index]),
        );
        const rankedMatches = rankMatches(matchesByWord, query);
        const definitions = findDefinitions(glossary, acronyms, query);

        function selectItems<Item>(items: readonly Item[], firstId: number): Matches<Item> {
            const itemMatches = rankedMatches.filter(({ id }) => id >= firstId && id < firstId + items.length);
            const bestMatches = selectBestMatches(itemMatches, words.length);
            return {
                items: bestMatches.map(({ id }) => items[id - firstId]),
                isApproximate: bestMatches.some((match) => hasTypo || match.matchedWordCount < words.length),
            };
        }

        const { items: entries, isApproximate } = selectItems(bank.glossary, bank.cards.length);
        return {
            cards: selectItems(bank.cards, 0),
            glossary: {
                items: [...new Set([...definitions, ...entries])],
                isApproximate: isApproximate && definitions.length === 0,
            },
            definitions,
        };
    }

    return { findMatches };
}

/** Document ids count up through the cards, then through the glossary. */
async function indexDocuments(bank: Bank, glossary: readonly NormalizedEntry[]): Promise<MiniSearch> {
    const engine = new MiniSearch({
        fields: Object.keys(FIELD_BOOSTS),
        storeFields: ['normalizedText'],
        tokenize: tokenizeText,
        searchOptions: { boost: FIELD_BOOSTS },
    });

    async function addDocument(fields: SearchFields): Promise<void> {
        if (engine.documentCount % DOCUMENTS_PER_SLICE === 0) {
            await yieldToEventLoop();
        }
        engine.add({
            id: engine.documentCount,
            ...fields,
            normalizedText: normalizeText(Object.values(fields).join('')),
        });
    }

    for (const card of bank.cards) {
        await addDocument(createCardFields(card, glossary));
    }
    for (const entry of bank.glossary) {
        await addDocument(createGlossaryFields(entry));
    }
    return engine;
}

function findDefinitions(
    glossary: readonly NormalizedEntry[],
    acronyms: ReadonlySet<string>,
    query: string,
): GlossaryEntry[] {
    const terms = splitWords(query).map((word) => word.join(''));
    const phrase = terms.join('');
    const queryAcronyms = [phrase, ...terms.filter((term) => acronyms.has(term))];
    return glossary
        .filter(
            ({ acronym, expansion }) =>
                queryAcronyms.includes(acronym) || (terms.length > 1 && expansion.startsWith(phrase)),
        )
        .slice(0, MAX_DEFINITION_COUNT)
        .map(({ entry }) => entry);
}
