import path from 'node:path';

import { groupBy } from '../../lib/util/collections';
import { scoreGuessers } from './guessers';
import { filterByDomain, type CardSource, type QuestionSource, type Sources } from './sources';

type Figures = Record<string, number>;
/** Rows by their label, in the shape that `console.table` prints. */
export type FigureTable = Record<string, Figures>;

function measureQuestions(questions: QuestionSource[]): Figures {
    const sourcedCount = questions.filter(({ source }) => source !== undefined).length;
    return {
        exhibits: questions.filter(({ exhibit }) => exhibit !== undefined).length,
        'sourced %': Math.round((100 * sourcedCount) / questions.length),
        ...Object.fromEntries(scoreGuessers(questions).map(({ name, percent }) => [`${name} %`, percent])),
    };
}

function measureCards(cards: CardSource[]): Figures {
    return {
        cards: cards.length,
        scenarios: cards.filter(({ kind }) => kind === 'scenario').length,
        core: cards.filter(({ core }) => core).length,
        ports: cards.filter(({ tags }) => tags.includes('ports')).length,
        ...measureQuestions(cards),
    };
}

function createTable<Item>(groups: Record<string, Item[]>, measureGroup: (items: Item[]) => Figures): FigureTable {
    const nonEmptyGroups = Object.entries(groups).filter(([, items]) => items.length > 0);
    return Object.fromEntries(nonEmptyGroups.map(([label, items]) => [label, measureGroup(items)]));
}

export function tabulateCardsByDomain({ cards, domains }: Sources): FigureTable {
    const groups = Object.fromEntries(domains.map(({ id }) => [id, filterByDomain(cards, id)]));
    return createTable({ ...groups, all: cards }, measureCards);
}

export function tabulateCardsByFile({ cards }: Sources): FigureTable {
    const cardsByFile = groupBy(cards, ({ file }) => file);
    const groups = Object.fromEntries(
        [...cardsByFile].map(([file, fileCards]) => [path.basename(file, '.yaml'), fileCards]),
    );
    return createTable({ ...groups, together: cards }, measureCards);
}

export function tabulateItems({ exercises, forms }: Sources): FigureTable {
    const groups: Record<string, QuestionSource[]> = Object.fromEntries(forms.map(({ id, items }) => [id, items]));
    if (forms.length > 1) {
        groups['forms together'] = forms.flatMap(({ items }) => items);
    }
    groups.exercises = exercises;
    return createTable(groups, (items) => ({ items: items.length, ...measureQuestions(items) }));
}
