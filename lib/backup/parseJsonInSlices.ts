import { yieldToEventLoop } from '../util/async';
import type { ProgressListener } from './backupFormat';

const SLICE_LENGTH = 250_000;

/** The root has depth 1 and its lists have depth 2. */
const ITEM_DEPTH = 3;

/** Strings are matched whole, so that the brackets inside them are skipped. */
const STRING_OR_BRACKET = /"[^"\\]*(?:\\.[^"\\]*)*"?|[{}[\]]/g;

/**
 * Equivalent to `JSON.parse`, which would block input for seconds on a phone with a 30 MB file.
 * Each object or array at ITEM_DEPTH is parsed separately, and is replaced by `[index]` in the remaining text.
 */
export async function parseJsonInSlices(text: string, onProgress: ProgressListener): Promise<unknown> {
    const items: unknown[] = [];
    const outerParts: string[] = [];
    let depth = 0;
    let itemStart = 0;
    let itemEnd = 0;
    let nextYieldOffset = SLICE_LENGTH;
    for (const { 0: token, index: offset } of text.matchAll(STRING_OR_BRACKET)) {
        if (token === '{' || token === '[') {
            depth++;
            if (depth === ITEM_DEPTH) {
                itemStart = offset;
            }
        } else if (token === '}' || token === ']') {
            if (depth === ITEM_DEPTH) {
                outerParts.push(`${text.slice(itemEnd, itemStart)}[${items.length}]`);
                itemEnd = offset + 1;
                items.push(JSON.parse(text.slice(itemStart, itemEnd)));
            }
            depth--;
        }
        if (offset >= nextYieldOffset) {
            nextYieldOffset = offset + SLICE_LENGTH;
            onProgress(offset / text.length);
            await yieldToEventLoop();
        }
    }
    const root: unknown = JSON.parse(outerParts.join('') + text.slice(itemEnd));
    replacePlaceholders(root, items);
    return root;
}

function replacePlaceholders(root: unknown, items: readonly unknown[]): void {
    const resolveValue = (value: unknown): unknown => (Array.isArray(value) ? items[value[0]] : value);
    for (const container of isContainer(root) ? Object.values(root) : []) {
        if (Array.isArray(container)) {
            container.forEach((value, index) => (container[index] = resolveValue(value)));
        } else if (isContainer(container)) {
            Object.keys(container).forEach((key) => (container[key] = resolveValue(container[key])));
        }
    }
}

function isContainer(value: unknown): value is Record<string, unknown> {
    return typeof value === 'object' && value !== null;
}
