import type { ReviewQuestion } from './reviewQuestions';

/** Omits the id, topic, title and citation, because each can give the answer away. */
export function formatPrompt({ number, source }: ReviewQuestion): string {
    const exhibitLines = source.exhibit?.split('\n').map((line) => `   | ${line}`) ?? [];
    return [`${number}. ${source.prompt}`, ...exhibitLines].join('\n');
}

export function formatPromptWithOptions(question: ReviewQuestion): string {
    return [formatPrompt(question), ...question.optionLines.map((line) => `   ${line}`), ''].join('\n');
}

export function formatKey({ number, source, key, answerText }: ReviewQuestion): string {
    return `${number}. ${source.id}: ${key} (${answerText})`;
}
