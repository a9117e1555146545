import type { ExamForm, ExamItem } from '../content/examTypes';
import { hashString } from '../util/hash';
import { memoizeByIdentity } from '../util/memoize';
import { getAnswerKey } from './scoring';

/**
 * A hash of everything that gives a recorded response its meaning: the question, its options in stored order and
 * the key. Edits to notes, explanations and sources keep it. Saved results depend on its exact output.
 */
export const getFingerprint = memoizeByIdentity((item: ExamItem): number =>
    hashString(JSON.stringify([item.id, item.prompt, item.exhibit, listPartTexts(item), getAnswerKey(item)])),
);

/** Undefined when a content update has changed or removed the item. */
export function findItemByFingerprint(form: ExamForm, fingerprint: number): ExamItem | undefined {
    return form.items.find((item) => getFingerprint(item) === fingerprint);
}

function listPartTexts(item: ExamItem): string[] {
    switch (item.type) {
        case 'choice':
            return item.options;
        case 'select':
            return item.options.map((option) => option.text);
        case 'match':
            return [...item.categories, ...item.entries.map((entry) => entry.text)];
        case 'order':
            return item.steps.map((step) => step.text);
        case 'table': {
            const cells = item.rows.flatMap((row) => [row.label, ...row.cells]);
            return [...item.columns, ...cells.flatMap((cell) => (typeof cell === 'string' ? cell : cell.options))];
        }
    }
}
