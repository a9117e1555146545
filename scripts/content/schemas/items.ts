import { z } from 'zod';

import {
    choiceFields,
    createExhibitSchema,
    createTextSchema,
    flagSchema,
    noteSchema,
    objectiveIdSchema,
    optionSchema,
    questionFields,
    textSchema,
} from './fields';

const labelSchema = createTextSchema(32);

const itemSchema = z.strictObject({
    ...questionFields,
    objective: objectiveIdSchema,
    prompt: createTextSchema(450),
    exhibit: createExhibitSchema(15).optional(),
    explanation: createTextSchema(450),
});

const choiceSchema = itemSchema.extend({ type: z.literal('choice'), ...choiceFields });

const selectSchema = itemSchema.extend({
    type: z.literal('select'),
    options: z
        .array(z.strictObject({ text: optionSchema, correct: flagSchema, note: noteSchema }))
        .min(5)
        .max(8),
});

const matchSchema = itemSchema.extend({
    type: z.literal('match'),
    categories: z.array(labelSchema).min(2).max(6),
    entries: z
        .array(z.strictObject({ text: createTextSchema(140), category: textSchema, note: noteSchema }))
        .min(4)
        .max(8),
});

const orderSchema = itemSchema.extend({
    type: z.literal('order'),
    steps: z
        .array(z.strictObject({ text: createTextSchema(110), note: noteSchema }))
        .min(4)
        .max(7),
});

export const blankSchema = z.strictObject({
    answer: labelSchema,
    wrong: z.array(labelSchema).min(1).max(4),
    note: noteSchema,
});
const cellSchema = z.union(
    [textSchema, blankSchema],
    'must be a string or { answer, wrong, note }; quote numbers and text with commas',
);

const tableSchema = itemSchema.extend({
    type: z.literal('table'),
    columns: z.array(textSchema).min(1).max(4),
    rows: z
        .array(z.strictObject({ label: textSchema, cells: z.array(cellSchema) }))
        .min(2)
        .max(5),
});

export const formItemSchema = z.discriminatedUnion('type', [
    choiceSchema,
    selectSchema,
    matchSchema,
    orderSchema,
    tableSchema,
]);

/** Items are parsed one by one, so that a fault in one does not hide the others. */
export const formSchema = z.strictObject({ title: textSchema, free: flagSchema, items: z.array(z.unknown()) });

const titleField = { title: createTextSchema(40) };

export const exerciseSchema = z.discriminatedUnion('type', [
    selectSchema.extend(titleField),
    matchSchema.extend(titleField),
    orderSchema.extend(titleField),
    tableSchema.extend(titleField),
]);
