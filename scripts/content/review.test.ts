import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';

import { createProject, runScript } from './testing/project';

describe('content review', () => {
    it('prints only the prompt and exhibit of a card', () => {
        const { stdout } = runScript('review.ts', createProject(), 'prompts', '--only', '1.1');
        expect(stdout).toBe('1. Which control marks the perimeter of a café?\n   | north gate\n   | \n   |   closed\n');
    });

    it('scores the letter that the options command showed', () => {
        const rootDirectory = createProject();
        const selection = ['--sample', '1', '--seed', '7'];
        const letter = /([A-D])\) Fence/.exec(
            runScript('review.ts', rootDirectory, 'options', ...selection).stdout,
        )?.[1];
        writeFileSync(path.join(rootDirectory, 'answers.txt'), `1 ${letter}\n`);

        const result = runScript('review.ts', rootDirectory, 'score', ...selection, 'answers.txt');
        expect(result).toMatchObject({ status: 0, stdout: '1 of 1 answers agree with the key.\n' });
    });

    it.each(['prompts', 'print --only 1.1', 'score --only 1.1', 'keys --sample many'])(
        'prints the usage for "%s"',
        (commandLine) => {
            const result = runScript('review.ts', createProject(), ...commandLine.split(' '));
            expect(result).toMatchObject({ status: 2, stderr: expect.stringContaining('Usage:') });
        },
    );
});
