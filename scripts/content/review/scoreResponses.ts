import { formatLocation } from '../problems';
import type { ReviewQuestion } from './reviewQuestions';

/** Uppercase letters by question number. */
export type Responses = Map<number, string>;

export interface ReviewScore {
    agreementCount: number;
    disagreements: { question: ReviewQuestion; response: string }[];
    unansweredNumbers: number[];
}

const RESPONSE_LINE = /^(\d+)[.):]?\s*([A-H](?:[\s,]*[A-H])*)$/i;

/** Parses lines such as "12 B" and "13 C, A, B". Text after "#" is a comment. Throws on every invalid line at once. */
export function parseResponses(text: string, questionCount: number): Responses {
    const responses: Responses = new Map();
    const errors: string[] = [];
    for (const [index, rawLine] of text.split(/\r?\n/).entries()) {
        const line = rawLine.replace(/#.*/, '').trim();
        if (line === '') {
            continue;
        }
        const [, digits, letters] = RESPONSE_LINE.exec(line) ?? [];
        const number = Number(digits);
        if (!letters) {
            errors.push(`line ${index + 1}: expected a number and letters, as in "12 B"; found "${line}"`);
        } else if (number < 1 || number > questionCount) {
            errors.push(`line ${index + 1}: question ${number} is outside 1 to ${questionCount}`);
        } else if (responses.has(number)) {
            errors.push(`line ${index + 1}: question ${number} is answered twice`);
        } else {
            responses.set(number, letters.replace(/[\s,]/g, '').toUpperCase());
        }
    }
    if (errors.length > 0) {
        throw new Error(errors.join('\n'));
    }
    return responses;
}

function matchesKey({ source, key }: ReviewQuestion, response: string): boolean {
    return key === (source.type === 'select' ? [...response].sort().join('') : response);
}

export function scoreResponses(questions: ReviewQuestion[], responses: Responses): ReviewScore {
    const score: ReviewScore = { agreementCount: 0, disagreements: [], unansweredNumbers: [] };
    for (const question of questions) {
        const response = responses.get(question.number);
        if (response === undefined) {
            score.unansweredNumbers.push(question.number);
        } else if (matchesKey(question, response)) {
            score.agreementCount++;
        } else {
            score.disagreements.push({ question, response });
        }
    }
    return score;
}

export function formatScore({ agreementCount, disagreements, unansweredNumbers }: ReviewScore): string {
    const questionCount = agreementCount + disagreements.length + unansweredNumbers.length;
    const lines = [`${agreementCount} of ${questionCount} answers agree with the key.`];
    for (const { question, response } of disagreements) {
        const { number, source, key, answerText } = question;
        lines.push(`${number}. ${formatLocation(source)}: answered ${response}, key ${key} (${answerText})`);
    }
    if (unansweredNumbers.length > 0) {
        lines.push(`Unanswered: ${unansweredNumbers.join(', ')}`);
    }
    return lines.join('\n');
}
