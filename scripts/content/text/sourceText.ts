import { listBlanks, listChoiceOptions, type PrimerSource, type QuestionSource, type SheetSource } from '../sources';

/** The lists that a candidate chooses from. The values of one list must differ. */
export function listOptionGroups(question: QuestionSource): string[][] {
    switch (question.type) {
        case 'choice':
            return [listChoiceOptions(question)];
        case 'select':
            return [question.options.map(({ text }) => text)];
        case 'match':
            return [question.categories, question.entries.map(({ text }) => text)];
        case 'order':
            return [question.steps.map(({ text }) => text)];
        case 'table':
            return listBlanks(question).map((blank) => [blank.answer, ...blank.wrong]);
    }
}

/** The text between the prompt and the explanation: every option, and the given parts of a table. */
export function listBodyTexts(question: QuestionSource): string[] {
    const options = listOptionGroups(question).flat();
    if (question.type !== 'table') {
        return options;
    }
    const rowTexts = question.rows.flatMap((row) => [
        row.label,
        ...row.cells.filter((cell) => typeof cell === 'string'),
    ]);
    return [...question.columns, ...rowTexts, ...options];
}

export function listNotes(question: QuestionSource): string[] {
    switch (question.type) {
        case 'choice':
            return question.wrong.map(({ note }) => note);
        case 'select':
            return question.options.map(({ note }) => note);
        case 'match':
            return question.entries.map(({ note }) => note);
        case 'order':
            return question.steps.map(({ note }) => note);
        case 'table':
            return listBlanks(question).map(({ note }) => note);
    }
}

/** All text of a question except its exhibit and citation. */
export function listProseTexts(question: QuestionSource): string[] {
    return [question.prompt, ...listBodyTexts(question), question.explanation, ...listNotes(question)];
}

export function listPrimerTexts(primer: PrimerSource): string[] {
    return [
        primer.summary,
        ...primer.sections.flatMap(({ heading, body }) => [heading, body]),
        ...primer.contrasts.flatMap(({ heading, terms }) => [
            heading,
            ...terms.flatMap(({ term, cue }) => [term, cue]),
        ]),
    ];
}

export function listSheetTexts(sheet: SheetSource): string[] {
    const rows = sheet.groups.flatMap((group) => group.rows);
    return [
        sheet.title,
        sheet.summary,
        ...sheet.groups.map(({ heading }) => heading),
        ...rows.flatMap(({ term, value = '', detail }) => [term, value, detail]),
    ];
}
