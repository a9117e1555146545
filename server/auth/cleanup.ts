import type { FastifyInstance } from 'fastify';
import { MINUTE_MS } from '../../lib/util/time';
import type { ServerContext } from '../context';
import { deleteExpiredTokens } from './accounts';
import { deleteExpiredCodes } from './codes';

const CLEANUP_INTERVAL_MS = 10 * MINUTE_MS;

/** Deletes expired codes and tokens now, and then periodically until `app` closes. */
export async function startCleanup(app: FastifyInstance, context: ServerContext): Promise<void> {
    async function deleteExpiredRows(): Promise<void> {
        await deleteExpiredCodes(context);
        await deleteExpiredTokens(context);
    }

    await deleteExpiredRows();
    const timer = setInterval(() => {
        deleteExpiredRows().catch((error: Error) => app.log.warn(`Deleting expired rows failed: ${error.message}`));
    }, CLEANUP_INTERVAL_MS);
    app.addHook('onClose', async () => clearInterval(timer));
}
