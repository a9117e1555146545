import { describe, expect, it, vi } from 'vitest';
import { createPickedFile, exportBackupText, openPopulatedStore } from '../../test/support/backupFiles';
import { MAX_BACKUP_BYTES } from './backupError';
import { describeProblem } from './describeProblem';
import { readBackupFile } from './readBackup';

const backupText = await exportBackupText((await openPopulatedStore()).store);

function readText(text, overrides = {}) {
    return readBackupFile({ ...createPickedFile(text), ...overrides }, () => {});
}

function readProblem(text, overrides = {}) {
    return readText(text, overrides).then(
        () => null,
        (error) => error.problem,
    );
}

function editBackup(applyEdit) {
    const json = JSON.parse(backupText);
    applyEdit(json);
    return JSON.stringify(json);
}

describe('readBackupFile', () => {
    it.each([
        ['a byte-order mark', `\uFEFF${backupText}`],
        ['CRLF line ends', backupText.replaceAll('\n', '\r\n')],
        ['CR line ends', backupText.replaceAll('\n', '\r')],
        ['tab indentation', JSON.stringify(JSON.parse(backupText), null, '\t')],
        ['no whitespace', JSON.stringify(JSON.parse(backupText))],
        ['reordered keys', JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(backupText)).reverse()))],
    ])('reads the same backup from a file with %s', async (_name, text) => {
        expect(await readText(text)).toEqual(await readText(backupText));
    });

    it.each([
        ['an empty file', ' \n', 'empty'],
        ['a file that is not JSON', 'front,back\nAES,cipher', 'not-a-backup'],
        ['another app’s JSON', '{"format":"other","version":1}', 'not-a-backup'],
        ['JSON that only mentions the format', '{"name":"saltdeck-backup"}', 'not-a-backup'],
        ['a newer version with another layout', '{"format":"saltdeck-backup","version":2}', 'newer-version'],
    ])('refuses %s', async (_name, text, code) => {
        expect(await readProblem(text)).toEqual({ code });
    });

    it('refuses a file that is cut off at any point after its format name', async () => {
        for (let length = backupText.indexOf('"version"'); length < backupText.trimEnd().length; length++) {
            expect(await readProblem(backupText.slice(0, length))).toEqual({ code: 'malformed-json' });
        }
    });

    it('accepts a file of exactly the maximum size', async () => {
        expect(await readProblem(backupText, { sizeBytes: MAX_BACKUP_BYTES })).toBeNull();
    });

    it('refuses an oversized file without reading it', async () => {
        const file = { sizeBytes: MAX_BACKUP_BYTES + 1, readText: vi.fn() };
        expect(await readProblem(backupText, file)).toEqual({ code: 'too-large' });
        expect(file.readText).not.toHaveBeenCalled();
    });

    it('refuses a file that cannot be read', async () => {
        const file = { readText: () => Promise.reject(new Error('Injected failure')) };
        expect(await readProblem(backupText, file)).toEqual({ code: 'unreadable' });
    });

    it.each([
        ['“grade” in review 2', (json) => (json.logs[1].grade = 5)],
        ['review 3', (json) => (json.logs[2] = null)],
        ['“at” in event 1', (json) => (json.events[0].at = '03/01/2027')],
        ['“note” in report 1', (json) => (json.reports[0].note = 'x'.repeat(501))],
        ['“settings.newPerDay”', (json) => (json.settings.newPerDay = 101)],
        ['“version”', (json) => (json.version = '1')],
        ['“logs”', (json) => delete json.logs],
    ])('names %s when it is invalid', async (location, applyEdit) => {
        const problem = await readProblem(editBackup(applyEdit));
        expect(describeProblem(problem)).toContain(`: ${location} is missing or not valid`);
    });
});
