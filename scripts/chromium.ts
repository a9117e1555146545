import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Launch options for the Chromium at CHROMIUM_PATH, or else the first one on PATH. */
export function getChromiumLaunchOptions(): LaunchOptions {
    const directories = (process.env.PATH ?? '').split(path.delimiter);
    const candidates = EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
    const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
    if (!executablePath) {
        throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`);
    }
    return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
