import { z } from 'zod';

import { countSentences } from '../text/words';

const MAX_EXHIBIT_LINE_LENGTH = 48;

function describeNonString(value: unknown): string {
    return value === undefined || value === null ? 'is required' : 'must be a string; quote the value';
}

/** One line of text. Whitespace is collapsed, so the way an editor wraps a value does not change the build. */
export const textSchema = z
    .string({ error: ({ input }) => describeNonString(input) })
    .normalize('NFC')
    .overwrite((text) => text.replace(/\s+/g, ' ').trim())
    .min(1, 'must not be empty');

export function createTextSchema(maxLength: number): z.ZodString {
    return textSchema.max(maxLength, {
        error: (issue) => `has ${String(issue.input).length} characters; the limit is ${maxLength}`,
    });
}

export function createExhibitSchema(maxLineCount: number): z.ZodString {
    return z
        .string()
        .normalize('NFC')
        .overwrite((exhibit) => exhibit.replace(/[^\S\n]+$/gm, '').trimEnd())
        .min(1, 'must not be empty')
        .superRefine((exhibit, context) => {
            const lines = exhibit.split('\n');
            if (lines.length > maxLineCount) {
                context.addIssue(`has ${lines.length} lines; the limit is ${maxLineCount}`);
            }
            for (const [index, { length }] of lines.entries()) {
                if (length > MAX_EXHIBIT_LINE_LENGTH) {
                    context.addIssue(
                        `line ${index + 1} has ${length} characters; the limit is ${MAX_EXHIBIT_LINE_LENGTH}`,
                    );
                }
            }
        });
}

export const idSchema = createTextSchema(40).regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'must be kebab-case');
export const objectiveIdSchema = textSchema.regex(/^\d\.[1-9]$/, 'must be an objective id such as "2.4"');
export const flagSchema = z.boolean().default(false);
export const optionSchema = createTextSchema(90);
export const noteSchema = createTextSchema(200).refine((note) => countSentences(note) === 1, 'must be one sentence');

export const questionFields = {
    id: idSchema,
    source: textSchema
        .regex(/^MITRE ATT&CK T\d{4}|, \S/, 'must name the section or entry, as in "NIST SP 800-207, section 3.1"')
        .optional(),
    senses: z.record(z.string(), textSchema).default({}),
};

export const choiceFields = {
    answer: optionSchema,
    wrong: z.array(z.strictObject({ option: optionSchema, note: noteSchema })).length(3),
};
