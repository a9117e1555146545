import type { ChoiceQuestion, QuestionText } from './types';

interface ItemBase extends QuestionText {
    id: string;
    objectiveId: string;
}

/** One correct option out of four. */
export interface ChoiceItem extends ItemBase, ChoiceQuestion {
    type: 'choice';
}

/** Several correct options; the prompt says how many. */
export interface SelectItem extends ItemBase {
    type: 'select';
    options: { text: string; correct: boolean; note: string }[];
}

export interface MatchItem extends ItemBase {
    type: 'match';
    categories: string[];
    entries: { text: string; categoryIndex: number; note: string }[];
}

export interface OrderItem extends ItemBase {
    type: 'order';
    /** In the correct order. */
    steps: { text: string; note: string }[];
}

export interface TableBlank {
    options: string[];
    correctIndex: number;
    note: string;
}

export interface TableItem extends ItemBase {
    type: 'table';
    columns: string[];
    /** One cell per column: given text, or a blank to fill. */
    rows: { label: string; cells: (string | TableBlank)[] }[];
}

export type ExamItem = ChoiceItem | SelectItem | MatchItem | OrderItem | TableItem;

/** A hands-on item that is practiced from its objective, outside any exam form. */
export type Exercise = Exclude<ExamItem, ChoiceItem> & { title: string };

export interface ExamForm {
    id: string;
    title: string;
    free: boolean;
    durationMinutes: number;
    items: ExamItem[];
}
