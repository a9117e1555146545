import type { RandomSource } from '../lib/util/random';

/** A version 4 UUID drawn from `random`, for repeatable sample data. */
export function createSeededUuid(random: RandomSource): string {
    const drawHex = (digitCount: number): string =>
        Math.floor(random() * 16 ** digitCount)
            .toString(16)
            .padStart(digitCount, '0');
    return [drawHex(8), drawHex(4), `4${drawHex(3)}`, `8${drawHex(3)}`, drawHex(6) + drawHex(6)].join('-');
}
