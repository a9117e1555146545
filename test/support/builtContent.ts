import { readFileSync } from 'node:fs';

/** Reads a file that `npm run content` has built. */
export function readBuiltContent(name: string) {
    return JSON.parse(readFileSync(`assets/content/${name}.json`, 'utf8'));
}

export const bank = readBuiltContent('bank');
