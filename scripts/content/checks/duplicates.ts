import { createProblems, formatLocation, type Problem } from '../problems';
import { listQuestions, type QuestionSource, type Sources } from '../sources';
import { listBodyTexts, listNotes } from '../text/sourceText';
import { findSimilarPairs } from '../text/similarity';

const NEAR_DUPLICATE_SIMILARITY = 0.8;
/** Two prompts with one answer test the same thing at a lower overlap. */
const SAME_ANSWER_SIMILARITY = 0.6;

/** A conflict between two files is reported in both, so that a check of either one shows it. */
function reportConflict(first: QuestionSource, second: QuestionSource, description: string): Problem[] {
    const problems = createProblems(second, [`${description} ${formatLocation(first)}`]);
    if (first.file !== second.file) {
        problems.push(...createProblems(first, [`${description} ${formatLocation(second)}`]));
    }
    return problems;
}

function checkUniqueValues(
    questions: QuestionSource[],
    fieldName: string,
    listValues: (question: QuestionSource) => string[],
): Problem[] {
    const firstQuestionByValue = new Map<string, QuestionSource>();
    const problems: Problem[] = [];
    for (const question of questions) {
        for (const value of listValues(question)) {
            const firstQuestion = firstQuestionByValue.get(value.toLowerCase());
            if (firstQuestion) {
                problems.push(...reportConflict(firstQuestion, question, `${fieldName} "${value}" is repeated in`));
            } else {
                firstQuestionByValue.set(value.toLowerCase(), question);
            }
        }
    }
    return problems;
}

/** An exercise's prompt may be a stock instruction, so its parts are compared too. */
function getComparisonText(question: QuestionSource): string {
    const parts = question.type === 'choice' ? [] : listBodyTexts(question);
    return [question.prompt, question.exhibit ?? '', ...parts].join('\n');
}

function haveSameAnswer(first: QuestionSource, second: QuestionSource): boolean {
    return (
        first.type === 'choice' &&
        second.type === 'choice' &&
        first.answer.toLowerCase() === second.answer.toLowerCase()
    );
}

function checkNearDuplicates(questions: QuestionSource[]): Problem[] {
    return findSimilarPairs(questions, getComparisonText, SAME_ANSWER_SIMILARITY)
        .filter(
            ({ first, second, similarity }) => similarity >= NEAR_DUPLICATE_SIMILARITY || haveSameAnswer(first, second),
        )
        .flatMap(({ first, second, similarity }) =>
            reportConflict(first, second, `prompt shares ${Math.round(100 * similarity)}% of its keywords with`),
        );
}

export function checkDuplicates(sources: Sources): Problem[] {
    const questions = listQuestions(sources);
    return [
        ...checkUniqueValues(questions, 'id', ({ id }) => [id]),
        ...checkUniqueValues(questions, 'note', listNotes),
        ...checkNearDuplicates(questions),
    ];
}
