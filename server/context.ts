import type { Pool } from 'pg';
import type { Mailer } from './mailer';

/** What the routes depend on. It holds no account state, so several servers can share one database. */
export interface ServerContext {
    pool: Pool;
    mailer: Mailer;
    authSecret: string;
    /** Epoch milliseconds. */
    getTime(): number;
}
