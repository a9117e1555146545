import { createTransport } from 'nodemailer';
import { SECOND_MS } from '../lib/util/time';

/** Shorter than the app's request timeout, so that the app receives the 503. */
const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

export interface MailMessage {
    to: string;
    subject: string;
    text: string;
}

export interface Mailer {
    /** Resolves when the mail server has accepted the message. */
    sendMail(message: MailMessage): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
    const transport = createTransport({
        url: smtpUrl,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
    });
    return {
        sendMail: async (message) => {
            await transport.sendMail({ ...message, from });
        },
    };
}
