/** Returns a uniform number in [0, 1). */
export type RandomSource = () => number;

/** A SplitMix32 generator: equal seeds give equal sequences on every JavaScript engine. */
export function createSeededRandom(seed: number): RandomSource {
    let counter = seed | 0;
    return () => {
        counter = (counter + 0x9e3779b9) | 0;
        let mixed = Math.imul(counter ^ (counter >>> 16), 0x21f0aaad);
        mixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
        return ((mixed ^ (mixed >>> 15)) >>> 0) / 2 ** 32;
    };
}

/** Returns a shuffled copy (Fisher-Yates). */
export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
    const shuffled = [...items];
    for (let index = shuffled.length - 1; index > 0; index--) {
        const swapIndex = Math.floor(random() * (index + 1));
        [shuffled[index], shuffled[swapIndex]] = [shuffled[swapIndex], shuffled[index]];
    }
    return shuffled;
}
