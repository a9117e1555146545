import type { ChoiceItem, ExamItem, OrderItem, SelectItem } from '../content/examTypes';
import { createRange } from '../util/collections';
import { hashString } from '../util/hash';
import { createSeededRandom, shuffleItems, type RandomSource } from '../util/random';

export function createShuffleSeed(random: RandomSource): number {
    return Math.floor(random() * 2 ** 32);
}

/** Each item has its own sequence, so that its order does not depend on the items shown before it. */
export function createItemRandom(item: ExamItem, seed: number): RandomSource {
    return createSeededRandom(hashString(`${seed}/${item.id}`));
}

/** Indexes into `item.options`, in display order. */
export function getOptionOrder(item: ChoiceItem | SelectItem, seed: number): number[] {
    return shuffleItems(createRange(item.options.length), createItemRandom(item, seed));
}

/** Indexes into `item.steps`, in display order. It is never the correct order. */
export function getStepOrder(item: OrderItem, seed: number): number[] {
    const order = shuffleItems(createRange(item.steps.length), createItemRandom(item, seed));
    const isSolved = order.every((stepIndex, position) => stepIndex === position);
    return isSolved ? order.reverse() : order;
}
