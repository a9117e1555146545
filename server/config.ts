import { z } from 'zod';
import { describeIssues } from './httpError';

const MIN_AUTH_SECRET_LENGTH = 32;
const DEFAULT_PORT = 8787;

const requiredString = z.string({ error: 'Required, but not set' });
const originListSchema = z
    .string()
    .transform((list) => list.split(',').map((origin) => origin.trim()))
    .pipe(z.array(z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin)));

const configSchema = z.object({
    DATABASE_URL: requiredString.regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
    SMTP_URL: requiredString.regex(/^smtps?:\/\//, 'Expected an smtp:// or smtps:// URL'),
    MAIL_FROM: requiredString,
    AUTH_SECRET: requiredString.min(MIN_AUTH_SECRET_LENGTH),
    PORT: z.coerce.number().int().min(0).max(65_535).default(DEFAULT_PORT),
    HOST: z.string().default('127.0.0.1'),
    ALLOWED_ORIGINS: originListSchema.default([]),
    /** The addresses or CIDR ranges of the proxies whose X-Forwarded-For identifies the client. */
    TRUST_PROXY: z
        .string()
        .refine((value) => !/^(true|false|\d+)$/.test(value), 'Expected proxy addresses, CIDR ranges or "loopback"')
        .optional(),
    LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug', 'silent']).default('info'),
});

export type Config = z.output<typeof configSchema>;

/** Throws an error that names every missing or invalid variable. An empty variable counts as unset. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
    const result = configSchema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
    if (!result.success) {
        throw new Error(describeIssues(result.error));
    }
    return result.data;
}
