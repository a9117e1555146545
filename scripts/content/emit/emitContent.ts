import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Sources } from '../sources';
import { compileContent } from './compileContent';

export function emitContent(sources: Sources, outputDirectory: string): void {
    mkdirSync(outputDirectory, { recursive: true });
    for (const [name, data] of Object.entries(compileContent(sources))) {
        writeFileSync(path.join(outputDirectory, `${name}.json`), JSON.stringify(data));
    }
}
