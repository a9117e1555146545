import { hashString } from '../../lib/util/hash';
import { createSeededRandom, shuffleItems } from '../../lib/util/random';

/** Seeds the shuffle from `key` alone, so that editing one question never reorders the options of another. */
export function shuffleByKey<Item>(items: Item[], key: string): Item[] {
    return shuffleItems(items, createSeededRandom(hashString(key)));
}
