import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { startMailCatcher } from '../../dev/mailCatcher';
import { createHttpSyncService } from '../../lib/sync/httpSyncService';
import { createTestDatabase } from './testDatabase';

const SOURCE_ARGUMENTS = ['--import', 'tsx', 'server/main.ts'];
const LISTENING_PATTERN = /Server listening at (http:[^"]+)/;

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** A new database, a mail catcher, and the environment of a server that uses them on a free loopback port. */
export async function startServerDependencies() {
    const database = await createTestDatabase();
    const mailCatcher = await startMailCatcher();
    return {
        database,
        mailCatcher,
        environment: {
            DATABASE_URL: database.url,
            SMTP_URL: mailCatcher.smtpUrl,
            MAIL_FROM: 'Saltdeck <sign-in@saltdeck.test>',
            AUTH_SECRET: 'a-secret-that-only-tests-use-0123456789',
            HOST: '127.0.0.1',
            PORT: '0',
        },
        close: async () => {
            await mailCatcher.close();
            await database.drop();
        },
    };
}

/** Returns the path of the built server's entry file. */
export function buildServer() {
    execFileSync(process.execPath, ['--import', 'tsx', 'scripts/buildServer.ts']);
    return 'dist/server/main.mjs';
}

/** Resolves when the server listens. Rejects with its output when it exits first. */
export async function startServerProcess(environment: Record<string, string>, nodeArguments = SOURCE_ARGUMENTS) {
    const child = spawn(process.execPath, nodeArguments, {
        env: { ...process.env, LOG_LEVEL: 'info', ...environment },
    });
    const closed = once(child, 'close');
    let output = '';
    child.stdout.on('data', (chunk) => (output += chunk));
    child.stderr.on('data', (chunk) => (output += chunk));

    const url = await new Promise<string>((resolve, reject) => {
        child.stdout.on('data', function resolveWhenListening() {
            const match = LISTENING_PATTERN.exec(output);
            if (match) {
                child.stdout.off('data', resolveWhenListening);
                resolve(match[1]);
            }
        });
        closed.then(([exitCode]) => reject(new Error(`The server exited with code ${exitCode}: ${output}`)));
    });

    return {
        url,
        pid: child.pid,
        service: createHttpSyncService(url),
        getOutput: () => output,
        /** Resolves with the exit code. */
        stop: async (signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> => {
            child.kill(signal);
            return (await closed)[0];
        },
    };
}
