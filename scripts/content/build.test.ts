import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';

import { CARD_YAML, createProject, runScript } from './testing/project';

const INVALID_CARD_YAML = CARD_YAML.replace('Which control', 'Which of the following').replace('Fence', 'A tall fence');

function runBuild(overrides: Record<string, string>, ...args: string[]) {
    const rootDirectory = createProject(overrides);
    const { status, stderr } = runScript('build.ts', rootDirectory, ...args);
    const outputDirectory = path.join(rootDirectory, 'assets/content');
    return { status, stderr, outputFiles: existsSync(outputDirectory) ? readdirSync(outputDirectory).sort() : [] };
}

describe('content build', () => {
    it('writes five files from valid sources', () => {
        const outputFiles = ['bank.json', 'catalog.json', 'exams.json', 'exercises.json', 'guides.json'];
        expect(runBuild({})).toMatchObject({ status: 0, outputFiles });
    });

    it('lists the problems of every file at once and writes nothing', () => {
        const result = runBuild({ 'cards/1.1.yaml': INVALID_CARD_YAML, 'glossary.yaml': '' });
        expect(result).toEqual({ status: 1, stderr: expect.stringContaining('Problems: 4'), outputFiles: [] });
    });

    it('ignores other files and writes nothing with --only', () => {
        expect(runBuild({ 'exercises/1.yaml': '- id: "unfini' }, '--only', '1.1')).toMatchObject({
            status: 0,
            outputFiles: [],
        });
    });

    it('fails on a problem in the selected files', () => {
        const result = runBuild({ 'cards/1.1.yaml': INVALID_CARD_YAML }, '--only', '1.1');
        expect(result).toMatchObject({
            status: 1,
            stderr: expect.stringContaining('content/cards/1.1.yaml [perimeter]'),
        });
    });
});
