const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Unsigned 32-bit FNV-1a over UTF-16 code units. Stored checksums, sync and fuzz depend on its exact output. */
export function hashString(text: string): number {
    let hash = FNV_OFFSET_BASIS;
    for (let index = 0; index < text.length; index++) {
        hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
    }
    return hash >>> 0;
}
