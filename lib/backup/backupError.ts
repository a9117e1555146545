export const MAX_BACKUP_BYTES = 50_000_000;

/** Why a file cannot be restored, or why no restorable file can be written. */
export type BackupProblem =
    | { code: 'too-large' | 'export-too-large' }
    | { code: 'unreadable' | 'empty' | 'not-a-backup' | 'malformed-json' | 'newer-version' }
    /** `path` leads from the root to the value, for example ['logs', 11, 'grade']. */
    | { code: 'invalid-value'; path: PropertyKey[] };

export class BackupError extends Error {
    constructor(
        readonly problem: BackupProblem,
        cause?: unknown,
    ) {
        super(`Backup error ${JSON.stringify(problem)}`, { cause });
        this.name = 'BackupError';
    }
}
