import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { computeValueAxis } from './valueAxis';

const counts = fc.array(fc.nat({ max: 100_000 }), { maxLength: 30 });

describe('computeValueAxis', () => {
    it.each([
        ['no values', []],
        ['thirty zeros', Array(30).fill(0)],
        ['a single 1', [1]],
    ])('runs from 0 to 2 for %s', (_name, values) => {
        expect(computeValueAxis(values)).toEqual({ maximum: 2, intervalCount: 2 });
    });

    it('rounds the maximum up to the next step', () => {
        expect(computeValueAxis([12, 137])).toEqual({ maximum: 150, intervalCount: 3 });
    });

    it('covers every value', () => {
        fc.assert(fc.property(counts, (values) => values.every((value) => value <= computeValueAxis(values).maximum)));
    });

    it('has a whole step of 1, 2 or 5 times a power of ten', () => {
        fc.assert(
            fc.property(counts, (values) => {
                const { maximum, intervalCount } = computeValueAxis(values);
                expect(String(maximum / intervalCount)).toMatch(/^[125]0*$/);
            }),
        );
    });
});
