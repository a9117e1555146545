import { createApp } from './app';
import { parseConfig } from './config';
import { createSmtpMailer } from './mailer';

async function startServer(): Promise<void> {
    const config = parseConfig(process.env);
    const mailer = createSmtpMailer(config.SMTP_URL, config.MAIL_FROM);
    const app = await createApp({ config, mailer, getTime: Date.now });
    // Closing finishes the requests in flight. A second signal has its default effect and ends the process.
    for (const signal of ['SIGINT', 'SIGTERM']) {
        process.once(signal, () => {
            app.log.info(`Shutting down on ${signal}`);
            app.close();
        });
    }
    await app.listen({ host: config.HOST, port: config.PORT });
}

startServer().catch((error: NodeJS.ErrnoException) => {
    // A refused connection to a host with several addresses has a code and no message.
    console.error(`The server cannot start. ${error.message || error.code}`);
    process.exit(1);
});
