import type { z } from 'zod';
import { SyncError } from '../syncError';

export function parseResponse<Output>(schema: z.ZodType<Output>, response: unknown): Output {
    const result = schema.safeParse(response);
    if (!result.success) {
        throw new SyncError('server-error', 'The response does not match the sync protocol', result.error);
    }
    return result.data;
}
