import { createProblems, type Problem } from '../problems';
import { getExercisesFile } from '../sourcePaths';
import {
    getDomainId,
    listBlanks,
    listQuestions,
    type ExerciseSource,
    type ItemSource,
    type QuestionOfType,
    type Sources,
} from '../sources';

const EXERCISE_ID_PREFIX = 'x-';
const CORRECT_COUNT_WORDS: Partial<Record<number, string>> = { 2: 'two', 3: 'three', 4: 'four' };
const MIN_BLANK_COUNT = 3;
const MAX_BLANK_COUNT = 10;
const LEADING_ORDINAL = /^(?:first|second|third|next|then|last|lastly|finally|step \d|\d[.)])[\s,:]/i;

function findSelectFaults({ options, prompt }: QuestionOfType<'select'>): string[] {
    const correctCount = options.filter(({ correct }) => correct).length;
    const countWord = CORRECT_COUNT_WORDS[correctCount];
    if (!countWord) {
        return [`has ${correctCount} correct options; expected 2 to 4`];
    }
    const instruction = new RegExp(`\\b(?:choose|select|which) (?:the )?${countWord}\\b`, 'i');
    return instruction.test(prompt) ? [] : [`prompt must give the number of correct options: "Choose ${countWord}."`];
}

function findMatchFaults({ categories, entries }: QuestionOfType<'match'>): string[] {
    return entries
        .filter(({ category }) => !categories.includes(category))
        .map(({ category }) => `category "${category}" is not in categories`);
}

function findOrderFaults({ steps }: QuestionOfType<'order'>): string[] {
    return steps
        .filter(({ text }) => LEADING_ORDINAL.test(text))
        .map(({ text }) => `step "${text}" reveals its position`);
}

function findTableFaults(table: QuestionOfType<'table'>): string[] {
    const { columns, rows } = table;
    const faults = rows
        .filter(({ cells }) => cells.length !== columns.length)
        .map(({ label, cells }) => `row "${label}" has ${cells.length} cells; expected ${columns.length}`);
    const blankCount = listBlanks(table).length;
    if (blankCount < MIN_BLANK_COUNT || blankCount > MAX_BLANK_COUNT) {
        faults.push(`has ${blankCount} blanks; expected ${MIN_BLANK_COUNT} to ${MAX_BLANK_COUNT}`);
    }
    return faults;
}

function findStructureFaults(item: ItemSource): string[] {
    switch (item.type) {
        case 'choice':
            return [];
        case 'select':
            return findSelectFaults(item);
        case 'match':
            return findMatchFaults(item);
        case 'order':
            return findOrderFaults(item);
        case 'table':
            return findTableFaults(item);
    }
}

function findLocationFaults({ id, file, objective }: ExerciseSource): string[] {
    const faults: string[] = [];
    const expectedFile = getExercisesFile(getDomainId(objective));
    if (file !== expectedFile) {
        faults.push(`objective ${objective} belongs in ${expectedFile}`);
    }
    if (!id.startsWith(EXERCISE_ID_PREFIX)) {
        faults.push(`id must start with "${EXERCISE_ID_PREFIX}"`);
    }
    return faults;
}

/** Checks the hands-on items, both those in exam forms and the standalone ones. */
export function checkExercises(sources: Sources): Problem[] {
    return [
        ...listQuestions(sources).flatMap((item) => createProblems(item, findStructureFaults(item))),
        ...sources.exercises.flatMap((exercise) => createProblems(exercise, findLocationFaults(exercise))),
    ];
}
