import type { MatchItem, TableBlank, TableItem } from '../content/examTypes';
import { createRange } from '../util/collections';
import { shuffleItems, type RandomSource } from '../util/random';
import { createItemRandom } from './displayOrder';
import { getBlankValue, type ItemResponse } from './responses';
import { listTableBlanks } from './scoring';

export interface BlankField extends TableBlank {
    kind: 'blank';
    label: string;
    /** The index of this blank's value in the response. */
    blankIndex: number;
    /** Indexes into `options`, in display order. */
    optionOrder: number[];
}

export interface GivenField {
    kind: 'given';
    label: string;
    text: string;
}

export type Field = BlankField | GivenField;

export interface FieldGroup {
    title?: string;
    fields: Field[];
}

/** Lays a match or table item out as one column of labeled fields, which fits any screen width. */
export function listFieldGroups(item: MatchItem | TableItem, seed: number): FieldGroup[] {
    const random = createItemRandom(item, seed);
    return item.type === 'match' ? [createMatchGroup(item, random)] : createTableGroups(item, random);
}

export function listBlankFields(groups: readonly FieldGroup[]): BlankField[] {
    return groups.flatMap((group) => group.fields).filter((field) => field.kind === 'blank');
}

/** The first empty blank after `current` in display order, wrapping around to those that were skipped. */
export function findNextEmptyBlank(
    blanks: readonly BlankField[],
    response: ItemResponse,
    current?: BlankField,
): BlankField | undefined {
    const startPosition = current ? blanks.indexOf(current) + 1 : 0;
    const candidates = [...blanks.slice(startPosition), ...blanks.slice(0, startPosition)];
    return candidates.find((blank) => getBlankValue(response, blank.blankIndex) === null);
}

/** Only the entries are shuffled: the categories stay in the same position for every entry. */
function createMatchGroup({ categories, entries }: MatchItem, random: RandomSource): FieldGroup {
    const fields = entries.map((entry, blankIndex): BlankField => ({
        kind: 'blank',
        label: entry.text,
        blankIndex,
        options: categories,
        optionOrder: createRange(categories.length),
        correctIndex: entry.categoryIndex,
        note: entry.note,
    }));
    return { fields: shuffleItems(fields, random) };
}

/** Each row is a group. A table of one column is a single group with a field per row. */
function createTableGroups(item: TableItem, random: RandomSource): FieldGroup[] {
    const { columns, rows } = item;
    const blanks = listTableBlanks(item);

    function createField(label: string, cell: string | TableBlank): Field {
        if (typeof cell === 'string') {
            return { kind: 'given', label, text: cell };
        }
        const optionOrder = shuffleItems(createRange(cell.options.length), random);
        return { ...cell, kind: 'blank', label, blankIndex: blanks.indexOf(cell), optionOrder };
    }

    if (columns.length === 1) {
        return [{ title: columns[0], fields: rows.map((row) => createField(row.label, row.cells[0])) }];
    }
    return rows.map((row) => ({
        title: row.label,
        fields: row.cells.map((cell, columnIndex) => createField(columns[columnIndex], cell)),
    }));
}
