const STOP_WORDS = new Set(
    `a an and are as at be been but by can do does for from has have if in into is it its of on or s so than that the
    their them then they this to was were what when which who will with`.split(/\s+/),
);
const ABBREVIATION = /\b(?:e\.g|i\.e|a\.m|p\.m|U\.S|vs|Rev|Inc|Dr|Mr|Ms)\./g;
const SENTENCE_BOUNDARY = /(?<=[^.\s][.!?])\s+(?=[A-Z])/;

/** The runs of letters and digits in `text`. */
export function splitWords(text: string): string[] {
    return text.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** The distinct lowercase words of `text`, without stop words. */
export function extractKeywords(text: string): Set<string> {
    return new Set(splitWords(text.toLowerCase()).filter((word) => !STOP_WORDS.has(word)));
}

export function countWords(text: string): number {
    return text.match(/\S+/g)?.length ?? 0;
}

/** Intl.Segmenter is no use here: it ends a sentence at the `?` of a URL and after abbreviations. */
export function countSentences(text: string): number {
    return text.replace(ABBREVIATION, 'abbreviation').split(SENTENCE_BOUNDARY).length;
}
