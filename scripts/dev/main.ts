import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { startDevBackend, type DevBackend } from './backend';
import { createLanNetwork, LOOPBACK_NETWORK, type DevNetwork } from './network';

const APP_PORT = process.env.APP_PORT ?? '8081';

const EXPO_ENVIRONMENT = {
    // Expo needs no account, downloads no tools and does not advertise itself on the network.
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    // Metro cannot serve a lazy bundle from outside dev/, which is where every dynamic import of the app points.
    EXPO_NO_METRO_LAZY: '1',
};

/** Resolves with the exit code. */
async function runDevelopment(): Promise<number> {
    const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
    const network = values.lan
        ? createLanNetwork(networkInterfaces(), process.env.REACT_NATIVE_PACKAGER_HOSTNAME)
        : LOOPBACK_NETWORK;

    const contentBuild = spawnSync(process.execPath, ['--import', 'tsx', 'scripts/content/build.ts'], {
        stdio: 'inherit',
    });
    if (contentBuild.status !== 0) {
        return 1;
    }
    const backend = await startBackendIfPossible(network);
    try {
        return await runExpo(network, backend ? `http://${network.publicHost}:${backend.port}` : '');
    } finally {
        await backend?.close();
    }
}

async function startBackendIfPossible({ listenHost, publicHost }: DevNetwork): Promise<DevBackend | null> {
    const appOrigins = ['localhost', publicHost].map((host) => `http://${host}:${APP_PORT}`);
    try {
        const backend = await startDevBackend(
            { ...process.env, HOST: listenHost, ALLOWED_ORIGINS: appOrigins.join(',') },
            (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
        );
        console.log(`The sync server is at http://${publicHost}:${backend.port}. Sign-in codes print here.`);
        return backend;
    } catch (error) {
        console.warn(`Running without sync: ${(error as Error).message}`);
        return null;
    }
}

/** Resolves with Expo's exit code. Expo owns the terminal, so Ctrl+C ends it first. */
async function runExpo({ expoFlags }: DevNetwork, syncUrl: string): Promise<number> {
    const expoArguments = [require.resolve('expo/bin/cli'), 'start', 'dev', '--port', APP_PORT, ...expoFlags];
    const expo = spawn(process.execPath, expoArguments, {
        stdio: 'inherit',
        env: { ...EXPO_ENVIRONMENT, ...process.env, EXPO_PUBLIC_SYNC_URL: syncUrl },
    });
    for (const signal of ['SIGINT', 'SIGTERM'] as const) {
        process.on(signal, () => expo.kill(signal));
    }
    const [exitCode] = await once(expo, 'exit');
    return exitCode ?? 0;
}

runDevelopment().then(process.exit, (error: Error) => {
    console.error(error.message);
    process.exit(1);
});
