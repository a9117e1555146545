import { shuffleByKey } from '../shuffleByKey';
import { listChoiceOptions, type QuestionOfType, type QuestionSource } from '../sources';

interface Presentation {
    /** What the editor sees under the prompt. It must not reveal the key. */
    optionLines: string[];
    /** The letters of a correct response, such as "B" or "CADB". */
    key: string;
    answerText: string;
}

export interface ReviewQuestion extends Presentation {
    number: number;
    source: QuestionSource;
}

function getLetter(index: number): string {
    return String.fromCharCode('A'.charCodeAt(0) + index);
}

function formatOptions(options: string[]): string[] {
    return options.map((option, index) => `${getLetter(index)}) ${option}`);
}

function getKey(options: string[], answers: string[]): string {
    return answers.map((answer) => getLetter(options.indexOf(answer))).join('');
}

function presentChoice(question: QuestionOfType<'choice'>, shuffleKey: string): Presentation {
    const { answer } = question;
    const options = shuffleByKey(listChoiceOptions(question), shuffleKey);
    return { optionLines: formatOptions(options), key: getKey(options, [answer]), answerText: answer };
}

function presentSelect(question: QuestionOfType<'select'>, shuffleKey: string): Presentation {
    const shuffledOptions = shuffleByKey(question.options, shuffleKey);
    const options = shuffledOptions.map(({ text }) => text);
    const answers = shuffledOptions.filter(({ correct }) => correct).map(({ text }) => text);
    return {
        optionLines: [...formatOptions(options), '(Give every correct letter.)'],
        key: getKey(options, answers),
        answerText: answers.join(' | '),
    };
}

function presentOrder({ steps }: QuestionOfType<'order'>, shuffleKey: string): Presentation {
    const answers = steps.map(({ text }) => text);
    const options = shuffleByKey(answers, shuffleKey);
    return {
        optionLines: [...formatOptions(options), '(Give all the letters in order.)'],
        key: getKey(options, answers),
        answerText: answers.join(' > '),
    };
}

function presentMatch({ categories, entries }: QuestionOfType<'match'>, shuffleKey: string): Presentation {
    const parts = shuffleByKey(entries, shuffleKey);
    const partLines = parts.map(({ text }, index) => `Part ${index + 1}: ${text}`);
    const answers = parts.map(({ category }) => category);
    return {
        optionLines: [...formatOptions(categories), ...partLines, '(Give one letter per part.)'],
        key: getKey(categories, answers),
        answerText: answers.join(' | '),
    };
}

function presentTable({ columns, rows }: QuestionOfType<'table'>, shuffleKey: string): Presentation {
    const optionLines: string[] = [];
    const answers: string[] = [];
    let key = '';
    for (const { label, cells } of rows) {
        optionLines.push(label);
        for (const [columnIndex, cell] of cells.entries()) {
            if (typeof cell === 'string') {
                optionLines.push(`  ${columns[columnIndex]}: ${cell}`);
                continue;
            }
            const partNumber = answers.length + 1;
            const options = shuffleByKey([cell.answer, ...cell.wrong], `${shuffleKey}:${partNumber}`);
            optionLines.push(`  ${columns[columnIndex]} (part ${partNumber}): ${formatOptions(options).join('  ')}`);
            answers.push(cell.answer);
            key += getKey(options, [cell.answer]);
        }
    }
    return { optionLines: [...optionLines, '(Give one letter per part.)'], key, answerText: answers.join(' | ') };
}

function presentQuestion(question: QuestionSource, shuffleKey: string): Presentation {
    switch (question.type) {
        case 'choice':
            return presentChoice(question, shuffleKey);
        case 'select':
            return presentSelect(question, shuffleKey);
        case 'order':
            return presentOrder(question, shuffleKey);
        case 'match':
            return presentMatch(question, shuffleKey);
        case 'table':
            return presentTable(question, shuffleKey);
    }
}

/** The numbering depends only on the seed and the set of ids, so it survives edits to a question's text. */
export function drawReviewQuestions(questions: QuestionSource[], seed: number, sampleSize?: number): ReviewQuestion[] {
    const sortedQuestions = questions.toSorted((first, second) => first.id.localeCompare(second.id, 'en'));
    return shuffleByKey(sortedQuestions, `review:${seed}`)
        .slice(0, sampleSize)
        .map((source, index) => ({
            number: index + 1,
            source,
            ...presentQuestion(source, `review:${seed}:${source.id}`),
        }));
}
