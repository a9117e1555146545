import { createProblems, type Problem } from '../problems';
import { listQuestions, type Sources } from '../sources';
import { listProseTexts } from '../text/sourceText';

const NEEDS_VISIBLE_OPTIONS = [/\bof the following\b/i, /\b(?:NOT|EXCEPT)\b/];
const NEEDS_FIXED_ORDER = [
    /\b(?:all|none|both|any|neither) of the above\b/i,
    /\b(?:[Oo]ption|[Aa]nswer|[Cc]hoice)s? \(?[A-H]\b/,
    /\b(?:first|second|third|fourth|last) option\b/i,
    /\b(?:option|answer|choice)s? (?:above|below)\b/i,
];

function findPhrases(patterns: RegExp[], text: string): string[] {
    return patterns.flatMap((pattern) => pattern.exec(text)?.[0] ?? []);
}

export function checkWording(sources: Sources): Problem[] {
    const promptProblems = sources.cards.flatMap((card) => {
        const phrases = findPhrases(NEEDS_VISIBLE_OPTIONS, card.prompt);
        const messages = phrases.map((phrase) => `prompt contains "${phrase}", but a flashcard shows no options`);
        return createProblems(card, messages);
    });
    const orderProblems = listQuestions(sources).flatMap((question) => {
        const phrases = findPhrases(NEEDS_FIXED_ORDER, listProseTexts(question).join('\n'));
        const messages = phrases.map(
            (phrase) => `"${phrase}" refers to an option's position, but options are shuffled`,
        );
        return createProblems(question, messages);
    });
    return [...promptProblems, ...orderProblems];
}
