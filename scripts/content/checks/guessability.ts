import { scoreGuessers } from '../guessers';
import { createProblems, type Location, type Problem } from '../problems';
import { CARDS_DIRECTORY, FORMS_DIRECTORY } from '../sourcePaths';
import { filterByDomain, type QuestionSource, type Sources } from '../sources';

interface PercentRange {
    min: number;
    max: number;
}

const SUBSET_RANGE: PercentRange = { min: 0, max: 33 };
/** A score far below chance is a clue too: it tells the candidate which option to rule out. */
const OVERALL_RANGE: PercentRange = { min: 20, max: 30 };
/** Below these sizes, sampling noise alone would often leave OVERALL_RANGE. */
const MIN_OVERALL_CARD_COUNT = 1000;
const MIN_OVERALL_ITEM_COUNT = 250;

function checkScores(location: Location, questions: QuestionSource[], { min, max }: PercentRange): Problem[] {
    const messages = scoreGuessers(questions)
        .filter(({ percent }) => percent < min || percent > max)
        .map(({ name, percent }) => `the "${name}" guesser scores ${percent}%; expected ${min} to ${max}%`);
    return createProblems(location, messages);
}

export function checkGuessability({ cards, domains, forms }: Sources): Problem[] {
    const items = forms.flatMap((form) => form.items);
    const problems = [
        ...domains.flatMap(({ id }) =>
            checkScores({ file: CARDS_DIRECTORY, id: `domain ${id}` }, filterByDomain(cards, id), SUBSET_RANGE),
        ),
        ...forms.flatMap((form) => checkScores({ file: form.file }, form.items, SUBSET_RANGE)),
    ];
    if (cards.length >= MIN_OVERALL_CARD_COUNT) {
        problems.push(...checkScores({ file: CARDS_DIRECTORY }, cards, OVERALL_RANGE));
    }
    if (items.length >= MIN_OVERALL_ITEM_COUNT) {
        problems.push(...checkScores({ file: FORMS_DIRECTORY }, items, OVERALL_RANGE));
    }
    return problems;
}
