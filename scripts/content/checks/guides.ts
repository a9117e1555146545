import { createProblems, type Problem } from '../problems';
import type { PrimerSource, Sources } from '../sources';
import { listPrimerTexts, listSheetTexts } from '../text/sourceText';
import { countWords } from '../text/words';

/** About two minutes of reading. */
const MIN_PRIMER_WORDS = 330;
const MAX_PRIMER_WORDS = 480;
const MARKDOWN = /\*\*.+?\*\*|`.+?`|\[.+?\]\(.+?\)|^(?:#+|[-*]) \S+/m;

function findMarkdown(texts: string[]): string[] {
    return texts
        .flatMap((text) => MARKDOWN.exec(text)?.[0] ?? [])
        .map((markup) => `"${markup}" is Markdown, but the app shows plain text`);
}

function findPrimerFaults(primer: PrimerSource): string[] {
    const texts = listPrimerTexts(primer);
    const wordCount = countWords(texts.join(' '));
    const faults = findMarkdown(texts);
    if (wordCount < MIN_PRIMER_WORDS || wordCount > MAX_PRIMER_WORDS) {
        faults.push(`has ${wordCount} words; expected ${MIN_PRIMER_WORDS} to ${MAX_PRIMER_WORDS}`);
    }
    return faults;
}

export function checkGuides({ primers, sheets }: Sources): Problem[] {
    return [
        ...primers.flatMap((primer) => createProblems(primer, findPrimerFaults(primer))),
        ...sheets.flatMap((sheet) => createProblems(sheet, findMarkdown(listSheetTexts(sheet)))),
    ];
}
