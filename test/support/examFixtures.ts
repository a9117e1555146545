import { createAnswer } from '../../lib/exam/answers';
import { getAnswerKey } from '../../lib/exam/scoring';
import { saveSitting, startSitting, submitSitting } from '../../lib/exam/sitting';

export const TEST_SEED = 7;

function createItem(type, objectiveId, fields) {
    return { id: type, type, objectiveId, prompt: 'Prompt', explanation: 'Why', glossaryIndexes: [], ...fields };
}

function createBlank(options, correctIndex) {
    return { options, correctIndex, note: 'Note' };
}

export const choiceItem = createItem('choice', '1.1', {
    options: ['A', 'B', 'C', 'D'],
    correctIndex: 2,
    optionNotes: ['Note', 'Note', '', 'Note'],
    optionGlossaryIndexes: [],
});

/** Its key is [0, 3]. */
export const selectItem = createItem('select', '1.1', {
    options: ['A', 'B', 'C', 'D', 'E'].map((text) => ({ text, correct: 'AD'.includes(text), note: 'Note' })),
});

/** Its key is [0, 1, 1, 0]. */
export const matchItem = createItem('match', '1.2', {
    categories: ['Preventive', 'Detective'],
    entries: [0, 1, 1, 0].map((categoryIndex, index) => ({ text: `Entry ${index}`, categoryIndex, note: 'Note' })),
});

export const orderItem = createItem('order', '2.1', {
    steps: ['A', 'B', 'C', 'D'].map((text) => ({ text, note: 'Note' })),
});

/** Its key is [1, 0, 1]. */
export const tableItem = createItem('table', '2.1', {
    columns: ['Port', 'Action'],
    rows: [
        { label: 'Rule 1', cells: [createBlank(['80', '443', '22'], 1), createBlank(['Allow', 'Deny'], 0)] },
        { label: 'Rule 2', cells: ['Any', createBlank(['Allow', 'Deny'], 1)] },
    ],
});

export const testForm = {
    id: 'test-form',
    title: 'Test exam',
    free: false,
    durationMinutes: 10,
    items: [choiceItem, selectItem, matchItem, orderItem, tableItem],
};

/** Starts `form` and saves `getResponse(item, itemIndex)` for every item. The default earns full credit. */
export async function startAnsweredSitting(store, form, getResponse = getAnswerKey) {
    const answers = form.items.map((item, itemIndex) => createAnswer(item, getResponse(item, itemIndex)));
    const sitting = { ...(await startSitting(store, form, TEST_SEED)), answers };
    await saveSitting(store, sitting);
    return sitting;
}

/** Like `startAnsweredSitting`, then submits. Returns the id of the result. */
export async function completeExam(store, form, getResponse = getAnswerKey) {
    const sitting = await startAnsweredSitting(store, form, getResponse);
    await submitSitting(store, sitting);
    return sitting.id;
}
