import { z } from 'zod';

import { countSentences } from '../text/words';
import {
    choiceFields,
    createExhibitSchema,
    createTextSchema,
    flagSchema,
    objectiveIdSchema,
    questionFields,
    textSchema,
} from './fields';

export const cardSchema = z.strictObject({
    ...questionFields,
    ...choiceFields,
    topic: textSchema,
    kind: z.enum(['concept', 'scenario']),
    core: flagSchema,
    tags: z.array(z.enum(['ports'])).default([]),
    version: z.int().positive().default(1),
    prompt: createTextSchema(300),
    exhibit: createExhibitSchema(10).optional(),
    explanation: createTextSchema(400).refine((text) => countSentences(text) <= 3, 'must be at most three sentences'),
});

export const acronymCardSchema = cardSchema.extend({
    objective: objectiveIdSchema,
    topic: textSchema.optional(),
    kind: z.literal('acronym'),
});
