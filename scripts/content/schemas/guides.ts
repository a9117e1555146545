import { z } from 'zod';

import { createTextSchema, flagSchema, textSchema } from './fields';

const sectionSchema = z.strictObject({
    heading: textSchema,
    body: z
        .array(textSchema)
        .min(1)
        .max(4)
        .transform((paragraphs) => paragraphs.join('\n\n')),
});

const contrastSchema = z.strictObject({
    heading: textSchema,
    terms: z
        .array(z.strictObject({ term: textSchema, cue: textSchema }))
        .min(2)
        .max(6),
});

export const primerSchema = z.strictObject({
    summary: textSchema,
    sections: z.array(sectionSchema).min(2).max(5),
    contrasts: z.array(contrastSchema).min(2).max(5),
    sources: z.array(textSchema).default([]),
});

const sheetGroupSchema = z.strictObject({
    heading: textSchema,
    ordered: flagSchema,
    rows: z
        .array(z.strictObject({ term: textSchema, value: createTextSchema(32).optional(), detail: textSchema }))
        .min(1),
    source: textSchema.optional(),
});

export const sheetSchema = z.strictObject({
    title: textSchema,
    summary: textSchema,
    groups: z.array(sheetGroupSchema).min(1),
});
