import { z } from 'zod';
import { CODE_LENGTH } from './limits';

/** The limit of RFC 5321. */
const MAX_EMAIL_LENGTH = 254;

/** The sign-in form and the server both validate with these two schemas. */
export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());

export const codeSchema = z
    .string()
    .overwrite((code) => code.replace(/\s/g, ''))
    .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Invalid code: expected ${CODE_LENGTH} digits`);

export const codeRequestSchema = z.object({ email: emailSchema });
export const tokenRequestSchema = z.object({ email: emailSchema, code: codeSchema });
export const credentialsSchema = z.object({ token: z.string().min(1), userId: z.string().min(1) });

export type Credentials = z.output<typeof credentialsSchema>;
