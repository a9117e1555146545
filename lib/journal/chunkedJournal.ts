import { readValue, writeValue } from '../storage/checksummedValue';
import type { KeyValueStore } from '../storage/keyValueStore';
import { yieldToEventLoop } from '../util/async';
import { sumBy } from '../util/math';
import { decodeChunk, encodeChunk, type EncodedChunk } from './chunkCodec';
import type { JournalEntry } from './entries';

const CHUNK_KEY_PREFIX = 'journal/';

/** A grade rewrites the last chunk, so chunks stay small: 250 reviews. */
const MAX_CHUNK_LENGTH = 25_000;
const TYPICAL_LOG_LENGTH = 100;

/** Identifies the last entry that a snapshot covers. */
export interface JournalPosition {
    chunkIndex: number;
    entryId: string;
}

/** Returns the entry itself to keep it, a copy to replace it, or null to remove it. */
export type EntryTransform = (entry: JournalEntry) => JournalEntry | null;

/**
 * The journal on disk. Each entry is in exactly one chunk and each write touches one key,
 * so the journal is valid after a kill between any two writes. The caller serializes writes.
 */
export class ChunkedJournal {
    private chunkIndexes: number[];
    private readonly chunkCache = new Map<number, Promise<JournalEntry[]>>();

    constructor(
        private readonly storage: KeyValueStore,
        keys: readonly string[],
    ) {
        this.chunkIndexes = keys
            .filter((key) => key.startsWith(CHUNK_KEY_PREFIX))
            .map((key) => Number(key.slice(CHUNK_KEY_PREFIX.length)))
            .sort((left, right) => left - right);
    }

    /** Reads one chunk at a time, so that a long history never blocks input. */
    async readEntries(firstChunkIndex = 0): Promise<JournalEntry[]> {
        const entries: JournalEntry[] = [];
        for (const chunkIndex of this.chunkIndexes.filter((index) => index >= firstChunkIndex)) {
            entries.push(...(await this.readChunk(chunkIndex)));
        }
        return entries;
    }

    /** Fills the cache, leaving `pauseMs` between chunks for taps to finish in. */
    async preloadChunks(pauseMs: number): Promise<void> {
        for (const chunkIndex of this.chunkIndexes.filter((index) => !this.chunkCache.has(index))) {
            await this.readChunk(chunkIndex);
            await yieldToEventLoop(pauseMs);
        }
    }

    /** Returns null when `position` is not in the journal. */
    async readEntriesAfter(position: JournalPosition): Promise<JournalEntry[] | null> {
        const entries = await this.readEntries(position.chunkIndex);
        const entryIndex = entries.findIndex((entry) => entry.id === position.entryId);
        return entryIndex < 0 ? null : entries.slice(entryIndex + 1);
    }

    async getEndPosition(): Promise<JournalPosition | null> {
        const chunkIndex = this.chunkIndexes.at(-1);
        if (chunkIndex === undefined) {
            return null;
        }
        const entries = await this.readChunk(chunkIndex);
        return { chunkIndex, entryId: entries[entries.length - 1].id };
    }

    /** `onSaved` receives the new entries of each chunk as its write succeeds. */
    async appendEntries(entries: readonly JournalEntry[], onSaved: (saved: JournalEntry[]) => void): Promise<void> {
        let chunkIndex = this.chunkIndexes.at(-1) ?? 0;
        let existing = await this.readChunk(chunkIndex);
        let remaining = entries;
        while (remaining.length > 0) {
            const added = takeEntriesThatFit(existing, remaining);
            if (added.length > 0) {
                await this.writeChunk(chunkIndex, [...existing, ...added]);
                onSaved(added);
            }
            remaining = remaining.slice(added.length);
            existing = [];
            chunkIndex++;
        }
    }

    /** Rewrites only the chunks in which `transform` changes an entry. */
    async rewriteEntries(transform: EntryTransform): Promise<void> {
        for (const chunkIndex of this.chunkIndexes) {
            const entries = await this.readChunk(chunkIndex);
            const transformed = entries.map(transform);
            if (transformed.some((entry, index) => entry !== entries[index])) {
                await this.writeChunk(
                    chunkIndex,
                    transformed.filter((entry) => entry !== null),
                );
            }
        }
    }

    private readChunk(chunkIndex: number): Promise<JournalEntry[]> {
        const cached = this.chunkCache.get(chunkIndex);
        if (cached) {
            return cached;
        }
        if (!this.chunkIndexes.includes(chunkIndex)) {
            return Promise.resolve([]);
        }
        const chunk = readValue<EncodedChunk>(this.storage, CHUNK_KEY_PREFIX + chunkIndex).then(decodeChunk);
        this.chunkCache.set(chunkIndex, chunk);
        // A failed read is not cached, so the next call retries it.
        chunk.catch(() => this.chunkCache.delete(chunkIndex));
        return chunk;
    }

    private async writeChunk(chunkIndex: number, entries: JournalEntry[]): Promise<void> {
        const key = CHUNK_KEY_PREFIX + chunkIndex;
        if (entries.length === 0) {
            await this.storage.removeItem(key);
            this.chunkIndexes = this.chunkIndexes.filter((index) => index !== chunkIndex);
        } else {
            await writeValue(this.storage, key, encodeChunk(entries));
            if (!this.chunkIndexes.includes(chunkIndex)) {
                this.chunkIndexes = [...this.chunkIndexes, chunkIndex];
            }
        }
        this.chunkCache.set(chunkIndex, Promise.resolve(entries));
    }
}

/** Returns the longest prefix of `candidates` that fits beside `existing`. An empty chunk takes at least one. */
function takeEntriesThatFit(existing: readonly JournalEntry[], candidates: readonly JournalEntry[]): JournalEntry[] {
    const taken: JournalEntry[] = [];
    let chunkLength = sumBy(existing, estimateEntryLength);
    for (const entry of candidates) {
        const entryLength = estimateEntryLength(entry);
        if (chunkLength > 0 && chunkLength + entryLength > MAX_CHUNK_LENGTH) {
            break;
        }
        chunkLength += entryLength;
        taken.push(entry);
    }
    return taken;
}

function estimateEntryLength(entry: JournalEntry): number {
    return entry.kind === 'review' ? TYPICAL_LOG_LENGTH : JSON.stringify(entry).length;
}
