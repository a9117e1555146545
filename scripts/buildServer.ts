import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist/server');

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
buildSync({
    entryPoints: [path.join(ROOT_DIRECTORY, 'server/main.ts')],
    outfile: path.join(OUTPUT_DIRECTORY, 'main.mjs'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    // The bundled CommonJS packages load Node's built-in modules with require(), which an ES module lacks.
    banner: { js: "const require = (await import('node:module')).createRequire(import.meta.url);" },
    logLevel: 'warning',
});
cpSync(path.join(ROOT_DIRECTORY, 'server/migrations'), path.join(OUTPUT_DIRECTORY, 'migrations'), { recursive: true });
console.log('Built dist/server. Run it with: node dist/server/main.mjs');
