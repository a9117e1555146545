import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const HOST = '127.0.0.1';
const CODE_PATTERN = /sign-in code is (\d+)/;

export interface MailCatcher {
    smtpUrl: string;
    /** Throws when no code was mailed to `email`. */
    getLatestCode(email: string): string;
    close(): Promise<void>;
}

/** An SMTP server on a free loopback port. It delivers nothing, and reads the sign-in code from each message. */
export async function startMailCatcher(onCode?: (email: string, code: string) => void): Promise<MailCatcher> {
    const codesByEmail = new Map<string, string>();
    const smtpServer = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        onData: (stream, session, callback) => {
            text(stream).then((message) => {
                const email = session.envelope.rcptTo[0].address;
                const code = CODE_PATTERN.exec(message)?.[1];
                if (code) {
                    codesByEmail.set(email, code);
                    onCode?.(email, code);
                }
                callback();
            }, callback);
        },
    });
    smtpServer.on('error', (error) => console.warn(`Mail catcher: ${error.message}`));
    const listener = smtpServer.listen(0, HOST);
    await once(listener, 'listening');

    return {
        smtpUrl: `smtp://${HOST}:${(listener.address() as AddressInfo).port}`,
        getLatestCode: (email) => {
            const code = codesByEmail.get(email);
            if (!code) {
                throw new Error(`No code was mailed to ${email}`);
            }
            return code;
        },
        close: () => new Promise((resolve) => smtpServer.close(resolve)),
    };
}
