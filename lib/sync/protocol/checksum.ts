import { hashString } from '../../util/hash';

/** The unsigned XOR of the hash of every id. It is independent of order, and 0 for no entries. */
export function computeChecksum(entries: readonly { id: string }[]): number {
    return entries.reduce((checksum, { id }) => combineChecksums(checksum, hashString(id)), 0);
}

/** XOR is its own inverse, so this both adds and removes a set of ids. */
export function combineChecksums(left: number, right: number): number {
    return (left ^ right) >>> 0;
}
