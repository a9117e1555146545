import { removeKeysWithPrefix, type KeyValueStore } from '../storage/keyValueStore';
import { ChunkedJournal } from './chunkedJournal';
import type { JournalEntry } from './entries';
import { EMPTY_PROGRESS, type Progress } from './progress';
import { foldEntries, refoldEntries, replayJournal, requiresRefold } from './replay';
import { readSnapshot, SNAPSHOT_KEY_PREFIX, writeSnapshot } from './snapshot';
import { UndoCheckpoints } from './undoCheckpoints';

/** Start-up folds fewer than this many entries on top of the snapshot. */
const SNAPSHOT_INTERVAL_ENTRIES = 100;

const PRELOAD_PAUSE_MS = 30;

/** The fields of an entry that may change after it is saved. Progress depends on neither. */
export type SyncFields = Partial<Pick<JournalEntry, 'addedAt' | 'syncStatus'>>;

/** Keeps `progress` equal to a replay of the entries on disk, also when a write fails. The caller serializes writes. */
export class FoldedJournal {
    progress: Progress = EMPTY_PROGRESS;
    /** The progress in the stored snapshot. Null when that is missing or unusable. */
    private snapshotProgress: Progress | null = null;
    private entriesSinceSnapshot: readonly JournalEntry[] = [];
    private readonly undoCheckpoints = new UndoCheckpoints();

    private constructor(
        private readonly storage: KeyValueStore,
        private readonly chunks: ChunkedJournal,
    ) {}

    static async open(storage: KeyValueStore, keys: readonly string[]): Promise<FoldedJournal> {
        const journal = new FoldedJournal(storage, new ChunkedJournal(storage, keys));
        const snapshot = await readSnapshot(storage);
        const newerEntries = snapshot && (await journal.chunks.readEntriesAfter(snapshot.position));
        if (snapshot && newerEntries && !requiresRefold(snapshot.progress, newerEntries)) {
            journal.progress = foldEntries(snapshot.progress, newerEntries);
            journal.snapshotProgress = snapshot.progress;
            journal.entriesSinceSnapshot = newerEntries;
        } else {
            await journal.rebuildProgress();
        }
        return journal;
    }

    readEntries(): Promise<JournalEntry[]> {
        return this.chunks.readEntries();
    }

    preloadEntries(): Promise<void> {
        return this.chunks.preloadChunks(PRELOAD_PAUSE_MS);
    }

    async appendEntries(entries: readonly JournalEntry[]): Promise<void> {
        const revertedProgress = this.undoCheckpoints.revertUndoneLog(entries, this.progress);
        const history = !revertedProgress && requiresRefold(this.progress, entries) ? await this.readEntries() : null;
        const saved: JournalEntry[] = [];
        try {
            await this.chunks.appendEntries(entries, (chunkEntries) => saved.push(...chunkEntries));
        } finally {
            if (history) {
                this.progress = refoldEntries(this.progress, history, saved);
            } else if (saved.length > 0) {
                const baseProgress = revertedProgress ?? this.progress;
                this.progress = foldEntries(baseProgress, saved);
                this.undoCheckpoints.recordFold(saved, baseProgress, this.progress);
            }
            this.entriesSinceSnapshot = this.entriesSinceSnapshot.concat(saved);
        }
    }

    updateSyncFields(getChanges: (entry: JournalEntry) => SyncFields | null): Promise<void> {
        return this.chunks.rewriteEntries((entry) => {
            const changes = getChanges(entry);
            return changes ? { ...entry, ...changes } : entry;
        });
    }

    async removeEntries(shouldRemove: (entry: JournalEntry) => boolean): Promise<void> {
        if (!(await this.readEntries()).some(shouldRemove)) {
            return;
        }
        // The snapshot goes first: after a kill it must not bring removed entries back.
        await removeKeysWithPrefix(this.storage, SNAPSHOT_KEY_PREFIX);
        try {
            await this.chunks.rewriteEntries((entry) => (shouldRemove(entry) ? null : entry));
        } finally {
            await this.rebuildProgress();
        }
    }

    async saveSnapshotIfDue(): Promise<void> {
        if (!this.isSnapshotDue()) {
            return;
        }
        const position = await this.chunks.getEndPosition();
        if (position) {
            await writeSnapshot(this.storage, { position, progress: this.progress });
        }
        this.snapshotProgress = this.progress;
        this.entriesSinceSnapshot = [];
    }

    /** True when the next start could not fold a few entries on top of the stored snapshot. */
    private isSnapshotDue(): boolean {
        return (
            this.snapshotProgress === null ||
            this.entriesSinceSnapshot.length >= SNAPSHOT_INTERVAL_ENTRIES ||
            requiresRefold(this.snapshotProgress, this.entriesSinceSnapshot)
        );
    }

    private async rebuildProgress(): Promise<void> {
        this.progress = replayJournal(await this.readEntries());
        this.snapshotProgress = null;
    }
}
