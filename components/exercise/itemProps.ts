import type { ExamItem } from '../../lib/content/examTypes';
import type { ItemResponse } from '../../lib/exam/responses';

export interface ItemViewProps<Item extends ExamItem = ExamItem> {
    item: Item;
    /** Shuffles the options and steps. */
    seed: number;
    response: ItemResponse;
}

export interface ItemInputProps<Item extends ExamItem = ExamItem> extends ItemViewProps<Item> {
    onChange(response: ItemResponse): void;
}
