/** A word as its lower-case parts: "802.1X" is ['802', '1x'], and "TACACS+" is ['tacacs']. */
export type Word = string[];

const PART = '[a-z0-9]+';
const CONNECTOR = "[-/.&'’]";
const PART_PATTERN = new RegExp(PART, 'g');
const WORD_PATTERN = new RegExp(`${PART}(?:${CONNECTOR}${PART})*`, 'g');
const COMPOUND_WORD_PATTERN = new RegExp(`\\b${PART}(?:${CONNECTOR}${PART})+`, 'g');
const SEPARATOR_PATTERN = /[^a-z0-9]+/g;

export function splitWords(text: string): Word[] {
    return (text.toLowerCase().match(WORD_PATTERN) ?? []).map((word) => word.split(SEPARATOR_PATTERN));
}

/** A compound word gives its parts and their concatenation, so "wifi" finds "Wi-Fi" and "mime" finds "S/MIME". */
export function tokenizeText(text: string): string[] {
    const lowerCaseText = text.toLowerCase();
    const compoundWords = lowerCaseText.match(COMPOUND_WORD_PATTERN) ?? [];
    return [...(lowerCaseText.match(PART_PATTERN) ?? []), ...compoundWords.map(normalizeText)];
}

/** Keeps only letters and digits, so that phrases compare alike however they are spaced or hyphenated. */
export function normalizeText(text: string): string {
    return text.toLowerCase().replace(SEPARATOR_PATTERN, '');
}
