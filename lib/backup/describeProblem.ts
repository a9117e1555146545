import { formatNumber } from '../format/numbers';
import { MAX_BACKUP_BYTES, type BackupProblem } from './backupError';

const SIZE_LIMIT = `${MAX_BACKUP_BYTES / 1_000_000} MB`;

const MESSAGES: Record<Exclude<BackupProblem['code'], 'invalid-value'>, string> = {
    'too-large': `This file is over ${SIZE_LIMIT}, the limit for a backup. Choose another file.`,
    'export-too-large': `Your history is over ${SIZE_LIMIT}, the limit for a backup. Use sync to move it.`,
    unreadable: 'This file could not be read. Save it on this device, then choose it again.',
    empty: 'This file is empty. Choose another copy.',
    'not-a-backup': 'This is not a Saltdeck backup. Choose an exported JSON file, saved as UTF-8 if you edited it.',
    'malformed-json': 'This backup is cut off or damaged. Choose another copy.',
    'newer-version': 'This backup is from a newer version of Saltdeck. Update the app, then try again.',
};

const ITEM_NAMES: Record<PropertyKey, string> = { logs: 'review', events: 'event', reports: 'report' };

/** The cause and the next step, in the user's words. */
export function describeProblem(problem: BackupProblem): string {
    return problem.code === 'invalid-value'
        ? `This backup is damaged: ${describePath(problem.path)} is missing or not valid. Choose another copy.`
        : MESSAGES[problem.code];
}

function describePath(path: readonly PropertyKey[]): string {
    const [listName, index, field] = path;
    if (typeof index !== 'number') {
        return `“${path.join('.')}”`;
    }
    const item = `${ITEM_NAMES[listName]} ${formatNumber(index + 1)}`;
    return field === undefined ? item : `“${String(field)}” in ${item}`;
}
