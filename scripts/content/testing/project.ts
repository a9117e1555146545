import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { stringify } from 'yaml';

import { createOrderItem, createPrimer } from './fixtures';

export const CARD_YAML = `- id: perimeter
  topic: Fencing
  kind: concept
  prompt: >-
    Which control marks
    the perimeter of a café?
  exhibit: |
    north gate

      closed
  answer: Fence
  explanation: It shows where
    the property begins.
  wrong:
    - option: Guard
      note: "That is a person:
        it marks no line."
    - option: Badge
      note: That identifies its holder.
    - option: Alarm
      note: That reports an entry.
`;

const MANIFEST_YAML = `contentVersion: 3
exam: { name: Security+, code: SY0-701, questionCount: 90, durationMinutes: 90 }
domains:
  - id: "1.0"
    title: General Security Concepts
    shortTitle: Concepts
    weight: 100
    free: true
    objectives: [{ id: "1.1", title: Security controls }]
forms: []
sheets: []
`;

/** A primer source in which every section has the given `body`. */
export function createPrimerYaml(body: string | string[]): string {
    const { summary, sections, contrasts } = createPrimer();
    return stringify({ summary, sections: sections.map(({ heading }) => ({ heading, body })), contrasts });
}

const VALID_FILES = {
    'exam.yaml': MANIFEST_YAML,
    'syllabus/topics.yaml': '"1.1": [Fencing]',
    'syllabus/acronyms.yaml': '[]',
    'non-acronyms.yaml': '[]',
    'glossary.yaml': '[]',
    'acronym-cards.yaml': '[]',
    'cards/1.1.yaml': CARD_YAML,
    'primers/1.1.yaml': createPrimerYaml(['Body.']),
    'exercises/1.yaml': stringify([{ ...createOrderItem(), file: undefined, id: 'x-response', title: 'Response' }]),
};

/** Writes a valid one-card project that is deleted after the test. `overrides` replace its files; null omits one. */
export function createProject(overrides: Record<string, string | Uint8Array | null> = {}): string {
    const rootDirectory = mkdtempSync(path.join(tmpdir(), 'saltdeck-content-'));
    onTestFinished(() => rmSync(rootDirectory, { recursive: true }));
    for (const [file, data] of Object.entries({ ...VALID_FILES, ...overrides })) {
        if (data !== null) {
            const filePath = path.join(rootDirectory, 'content', file);
            mkdirSync(path.dirname(filePath), { recursive: true });
            writeFileSync(filePath, data);
        }
    }
    return rootDirectory;
}

export function runScript(scriptName: string, rootDirectory: string, ...args: string[]): SpawnSyncReturns<string> {
    const scriptPath = path.join(__dirname, '..', scriptName);
    return spawnSync(process.execPath, [require.resolve('tsx/cli'), scriptPath, ...args], {
        cwd: rootDirectory,
        encoding: 'utf8',
    });
}
