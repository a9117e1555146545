import { z } from 'zod';

import { sumBy } from '../../../lib/util/math';
import { createTextSchema, flagSchema, idSchema, objectiveIdSchema, textSchema } from './fields';

const domainSchema = z.strictObject({
    id: textSchema.regex(/^\d\.0$/, 'must be a domain id such as "2.0"'),
    title: textSchema,
    shortTitle: textSchema,
    weight: z.int().positive(),
    free: flagSchema,
    objectives: z.array(z.strictObject({ id: objectiveIdSchema, title: textSchema })).min(1),
});

export const manifestSchema = z.strictObject({
    contentVersion: z.int().positive(),
    exam: z.strictObject({
        name: textSchema,
        code: textSchema,
        questionCount: z.int().positive(),
        durationMinutes: z.int().positive(),
    }),
    domains: z
        .array(domainSchema)
        .refine((domains) => sumBy(domains, ({ weight }) => weight) === 100, 'weights must sum to 100'),
    forms: z.array(idSchema),
    sheets: z.array(idSchema),
});

export const wordListSchema = z.array(textSchema);
export const topicsSchema = z.record(objectiveIdSchema, wordListSchema);

export const glossaryEntrySchema = z.strictObject({
    acronym: textSchema,
    expansion: textSchema,
    meaning: createTextSchema(140),
    aliases: wordListSchema.default([]),
});
