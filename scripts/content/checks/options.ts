import { createProblems, type Problem } from '../problems';
import { listQuestions, type QuestionSource, type Sources } from '../sources';
import { listOptionGroups } from '../text/sourceText';

const MAX_EXCESS_PERCENT = 20;

function compareLengths(correctOptions: string[], wrongOptions: string[]): string[] {
    const correctLength = Math.max(0, ...correctOptions.map(({ length }) => length));
    const wrongLength = Math.max(0, ...wrongOptions.map(({ length }) => length));
    if (100 * correctLength <= (100 + MAX_EXCESS_PERCENT) * wrongLength) {
        return [];
    }
    return [
        `the correct option (${correctLength} characters) is over ${MAX_EXCESS_PERCENT}% longer ` +
            `than the longest wrong one (${wrongLength})`,
    ];
}

/** Table blanks are exempt: their values are ports and keywords, whose length is no clue. */
function findLengthFaults(question: QuestionSource): string[] {
    if (question.type === 'choice') {
        const wrongOptions = question.wrong.map(({ option }) => option);
        return compareLengths([question.answer], wrongOptions);
    }
    if (question.type === 'select') {
        const correctOptions = question.options.filter(({ correct }) => correct).map(({ text }) => text);
        const wrongOptions = question.options.filter(({ correct }) => !correct).map(({ text }) => text);
        return compareLengths(correctOptions, wrongOptions);
    }
    return [];
}

function findRepeatedOptions(options: string[]): string[] {
    const lowercaseOptions = options.map((option) => option.toLowerCase());
    return options
        .filter((option, index) => lowercaseOptions.indexOf(option.toLowerCase()) < index)
        .map((option) => `option "${option}" is repeated`);
}

export function checkOptions(sources: Sources): Problem[] {
    return listQuestions(sources).flatMap((question) =>
        createProblems(question, [
            ...findLengthFaults(question),
            ...listOptionGroups(question).flatMap(findRepeatedOptions),
        ]),
    );
}
