import type { Card, GlossaryEntry } from '../content/types';
import { normalizeText, tokenizeText } from './tokenizer';

/** The indexed fields and the weight of a match in each. */
export const FIELD_BOOSTS = { answer: 4, topic: 2, prompt: 1.5, explanation: 1, reference: 0.4 };

export type SearchFields = Partial<Record<keyof typeof FIELD_BOOSTS, string>>;

export interface NormalizedEntry {
    entry: GlossaryEntry;
    acronym: string;
    expansion: string;
    /** The expansion's first word. Checking it saves scanning every card for every expansion. */
    firstTerm: string;
}

export function normalizeEntry(entry: GlossaryEntry): NormalizedEntry {
    return {
        entry,
        acronym: normalizeText(entry.acronym),
        expansion: normalizeText(entry.expansion),
        firstTerm: tokenizeText(entry.expansion)[0],
    };
}

/**
 * Adds both forms of each glossary term that the card abbreviates or spells out, so that either form finds it.
 * Wrong options are left out: a card is not about its distractors.
 */
export function createCardFields(card: Card, glossary: readonly NormalizedEntry[]): SearchFields {
    const text = `${card.prompt} ${card.answer} ${card.explanation}`;
    const terms = new Set(tokenizeText(text));
    const normalizedText = normalizeText(text);
    const normalizedAnswer = normalizeText(card.answer);
    const cardEntries = glossary.filter(
        ({ expansion, firstTerm }, index) =>
            card.glossaryIndexes.includes(index) || (terms.has(firstTerm) && normalizedText.includes(expansion)),
    );
    const answerEntries = cardEntries.filter(
        ({ entry, expansion }) => card.answer.includes(entry.acronym) || normalizedAnswer.includes(expansion),
    );
    const [topic, ...parentTopics] = (card.topic ?? '').split(' > ').reverse();
    return {
        answer: `${card.answer} ${formatEntries(answerEntries)}`,
        topic,
        prompt: card.prompt,
        explanation: card.explanation,
        reference: [...parentTopics, card.exhibit ?? '', formatEntries(cardEntries)].join(' '),
    };
}

/** Entries share the cards' index, and so one vocabulary decides what is a typo. */
export function createGlossaryFields({ acronym, expansion, meaning }: GlossaryEntry): SearchFields {
    return { answer: acronym, topic: expansion, explanation: meaning };
}

function formatEntries(entries: readonly NormalizedEntry[]): string {
    return entries.map(({ entry }) => `${entry.acronym} ${entry.expansion}`).join(' ');
}
