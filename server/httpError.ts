import type { z } from 'zod';

/** An expected failure. The client receives `{ error: code, message }` with `statusCode`. */
export class HttpError extends Error {
    constructor(
        readonly statusCode: number,
        readonly code: string,
        message: string,
    ) {
        super(message);
        this.name = 'HttpError';
    }
}

export function createUnauthorizedError(): HttpError {
    return new HttpError(401, 'unauthorized', 'The bearer token is missing, revoked or expired');
}

export function parseRequest<Output>(schema: z.ZodType<Output>, input: unknown): Output {
    const result = schema.safeParse(input);
    if (!result.success) {
        throw new HttpError(400, 'invalid-request', describeIssues(result.error));
    }
    return result.data;
}

export function describeIssues(error: z.ZodError): string {
    return error.issues.map(describeIssue).join('; ');
}

/** Names the field and the rule, never the value. */
export function describeIssue({ path, message }: z.core.$ZodIssue): string {
    return path.length > 0 ? `${path.join('.')}: ${message}` : message;
}
