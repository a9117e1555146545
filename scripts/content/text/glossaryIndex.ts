import type { GlossarySource } from '../sources';
import { splitWords } from './words';

/** Maps an ambiguous acronym to the expansion that a question means. */
export type Senses = Partial<Record<string, string>>;

export interface GlossaryIndex {
    /** The glossary's acronyms that occur in `texts`, in order of first use. */
    findAcronyms(texts: string[]): string[];
    /** Indexes into the glossary of those acronyms. An ambiguous one is left out unless `senses` resolves it. */
    findEntryIndexes(texts: string[], senses: Senses): number[];
    /** The words of `texts` that look like acronyms and are neither in the glossary nor in `nonAcronyms`. */
    findUndefinedAcronyms(texts: string[]): string[];
    listExpansions(acronym: string): string[];
}

/** A plural ("VPNs", "OSes") or a version ("SNMPv3", "SNMPv2c"). */
const SUFFIX = '(?:e?s|v\\d+[a-z]?)?';

/** Matches whole words only, and prefers the longest spelling: "TCP/IP" is one acronym, not two. */
function createSpellingPattern(spellings: string[]): RegExp {
    const alternatives = [...spellings]
        .sort((first, second) => second.length - first.length)
        .map((spelling) => spelling.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
    return new RegExp(`(?<![A-Za-z0-9])(${alternatives.join('|')})${SUFFIX}(?![A-Za-z0-9])`, 'g');
}

/** True for "TLS", "IoT" and "SaaS"; false for "PowerShell". */
function isAcronymLike(word: string): boolean {
    const uppercaseCount = word.match(/[A-Z]/g)?.length ?? 0;
    const lowercaseCount = word.match(/[a-z]/g)?.length ?? 0;
    return uppercaseCount >= 2 && uppercaseCount >= lowercaseCount;
}

export function createGlossaryIndex(glossary: GlossarySource[], nonAcronyms: string[]): GlossaryIndex {
    const acronymBySpelling = new Map(
        glossary.flatMap(({ acronym, aliases }) => [acronym, ...aliases].map((spelling) => [spelling, acronym])),
    );
    const knownSpelling = createSpellingPattern([...acronymBySpelling.keys(), ...nonAcronyms]);

    function listExpansions(acronym: string): string[] {
        return glossary.filter((entry) => entry.acronym === acronym).map(({ expansion }) => expansion);
    }

    function findAcronyms(texts: string[]): string[] {
        const matches = [...texts.join('\n').matchAll(knownSpelling)];
        return [...new Set(matches.flatMap(([, spelling]) => acronymBySpelling.get(spelling) ?? []))];
    }

    function findEntryIndex(acronym: string, senses: Senses): number {
        const expansions = listExpansions(acronym);
        const expansion = expansions.length === 1 ? expansions[0] : senses[acronym];
        return glossary.findIndex((entry) => entry.acronym === acronym && entry.expansion === expansion);
    }

    function findEntryIndexes(texts: string[], senses: Senses): number[] {
        return findAcronyms(texts)
            .map((acronym) => findEntryIndex(acronym, senses))
            .filter((index) => index !== -1);
    }

    function findUndefinedAcronyms(texts: string[]): string[] {
        const unknownWords = splitWords(texts.join('\n').replace(knownSpelling, ' '));
        return [...new Set(unknownWords.filter(isAcronymLike))];
    }

    return { findAcronyms, findEntryIndexes, findUndefinedAcronyms, listExpansions };
}
