import { createProblems, formatLocation, type Location, type Problem } from '../problems';
import { ACRONYM_CARDS_FILE, GLOSSARY_FILE } from '../sourcePaths';
import { listQuestions, type GlossarySource, type QuestionSource, type Sources } from '../sources';
import { createGlossaryIndex, type GlossaryIndex } from '../text/glossaryIndex';
import { listPrimerTexts, listProseTexts, listSheetTexts } from '../text/sourceText';

function hasSpelling(entry: GlossarySource, spelling: string): boolean {
    return entry.acronym === spelling || entry.aliases.includes(spelling);
}

/** Maps each acronym that the glossary lacks to its first use. Exhibits are skipped: logs are full of capitals. */
export function locateUndefinedAcronyms(sources: Sources): Map<string, Location> {
    const glossaryIndex = createGlossaryIndex(sources.glossary, sources.nonAcronyms);
    const documents = [
        ...listQuestions(sources).map((question) => ({ location: question, texts: listProseTexts(question) })),
        ...sources.primers.map((primer) => ({ location: primer, texts: listPrimerTexts(primer) })),
        ...sources.sheets.map((sheet) => ({ location: sheet, texts: listSheetTexts(sheet) })),
    ];
    const firstUseByAcronym = new Map<string, Location>();
    for (const { location, texts } of documents) {
        for (const acronym of glossaryIndex.findUndefinedAcronyms(texts)) {
            firstUseByAcronym.set(acronym, firstUseByAcronym.get(acronym) ?? location);
        }
    }
    return firstUseByAcronym;
}

function findMissingEntries(sources: Sources): string[] {
    return [
        ...sources.syllabusAcronyms
            .filter((acronym) => !sources.glossary.some((entry) => hasSpelling(entry, acronym)))
            .map((acronym) => `no entry for ${acronym}, which the syllabus lists`),
        ...[...locateUndefinedAcronyms(sources)].map(
            ([acronym, location]) => `no entry for ${acronym}, used in ${formatLocation(location)}`,
        ),
    ];
}

function findRepeatedEntries(glossary: GlossarySource[]): string[] {
    return glossary.flatMap(({ acronym, expansion, aliases }, index) => {
        const isRepeated = glossary
            .slice(0, index)
            .some((entry) => entry.acronym === acronym && entry.expansion === expansion);
        const aliasFaults = aliases
            .filter((alias) => glossary.some((entry) => entry.acronym !== acronym && hasSpelling(entry, alias)))
            .map((alias) => `alias ${alias} of ${acronym} also spells another entry`);
        return isRepeated ? [`${acronym} (${expansion}) is repeated`, ...aliasFaults] : aliasFaults;
    });
}

function findSenseFaults(question: QuestionSource, glossaryIndex: GlossaryIndex): string[] {
    const ambiguousAcronyms = glossaryIndex
        .findAcronyms([...listProseTexts(question), question.exhibit ?? ''])
        .filter((acronym) => glossaryIndex.listExpansions(acronym).length > 1);

    return [...new Set([...ambiguousAcronyms, ...Object.keys(question.senses)])].flatMap((acronym) => {
        const expansions = glossaryIndex.listExpansions(acronym);
        if (expansions.length === 0) {
            return [`senses.${acronym} is not an acronym of the glossary`];
        }
        return expansions.includes(question.senses[acronym])
            ? []
            : [`senses.${acronym} must be one of: ${expansions.join(' | ')}`];
    });
}

/** Each sense of a listed acronym counts separately. */
function findUntestedAcronyms({ cards, glossary, syllabusAcronyms }: Sources, glossaryIndex: GlossaryIndex): string[] {
    const testedIndexes = new Set(
        cards.flatMap((card) => glossaryIndex.findEntryIndexes([card.prompt, card.answer], card.senses)),
    );
    return glossary
        .filter(
            (entry, index) =>
                !testedIndexes.has(index) && syllabusAcronyms.some((acronym) => hasSpelling(entry, acronym)),
        )
        .map(({ acronym, expansion }) => `no card has ${acronym} (${expansion}) in its prompt or answer`);
}

export function checkAcronyms(sources: Sources): Problem[] {
    const glossaryIndex = createGlossaryIndex(sources.glossary, sources.nonAcronyms);
    return [
        ...createProblems({ file: GLOSSARY_FILE }, findMissingEntries(sources)),
        ...createProblems({ file: GLOSSARY_FILE }, findRepeatedEntries(sources.glossary)),
        ...listQuestions(sources).flatMap((question) =>
            createProblems(question, findSenseFaults(question, glossaryIndex)),
        ),
        ...createProblems({ file: ACRONYM_CARDS_FILE }, findUntestedAcronyms(sources, glossaryIndex)),
    ];
}
