import { removeKeysWithPrefix, type KeyValueStore } from '../storage/keyValueStore';
import { ChunkedJournal } from './chunkedJournal';
import type { JournalEntry } from './entries';
import { EMPTY_PROGRESS, type Progress } from './progress';
import { foldEntries, refoldEntries, replayJournal, requiresRefold } from './replay';
import { readSnapshot, SNAPSHOT_KEY_PREFIX, writeSnapshot } from './snapshot';

/** Start-up folds fewer than this many entries on top of the snapshot. */
const SNAPSHOT_INTERVAL_ENTRIES = 100;

const PRELOAD_PAUSE_MS = 30;

/** The fields of an entry that may change after it is saved. Progress depends on neither. */
export type SyncFields = Partial<Pick<JournalEntry, 'addedAt' | 'syncStatus'>>;

/** Keeps `progress` equal to a replay of the entries on disk, also when a write fails. The caller serializes writes. */
export class FoldedJournal {
    progress: Progress = EMPTY_PROGRESS;
    private entryCountSinceSnapshot = 0;
    private isSnapshotUsable = true;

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
            journal.entryCountSinceSnapshot = newerEntries.length;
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
        const history = requiresRefold(this.progress, entries) ? await this.readEntries() : null;
        const saved: JournalEntry[] = [];
        try {
            await this.chunks.appendEntries(entries, (chunkEntries) => saved.push(...chunkEntries));
        } finally {
            this.progress = history ? refoldEntries(this.progress, history, saved) : foldEntries(this.progress, saved);
            this.entryCountSinceSnapshot += saved.length;
            this.isSnapshotUsable &&= history === null;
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
        if (this.isSnapshotUsable && this.entryCountSinceSnapshot < SNAPSHOT_INTERVAL_ENTRIES) {
            return;
        }
        const position = await this.chunks.getEndPosition();
        if (position) {
            await writeSnapshot(this.storage, { position, progress: this.progress });
        }
        this.entryCountSinceSnapshot = 0;
        this.isSnapshotUsable = true;
    }

    private async rebuildProgress(): Promise<void> {
        this.progress = replayJournal(await this.readEntries());
        this.isSnapshotUsable = false;
    }
}
