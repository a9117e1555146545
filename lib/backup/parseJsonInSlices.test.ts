import * as fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { createRange } from '../util/collections';
import { parseJsonInSlices } from './parseJsonInSlices';

const syntaxCharacters = fc.constantFrom(...'{}[]",:\\ \n0a');
const strings = fc.oneof(fc.string({ unit: syntaxCharacters }), fc.constant('__proto__'));

function createValueArbitrary(depth) {
    const primitives = fc.oneof(strings, fc.integer(), fc.constantFrom(null, true));
    if (depth === 0) {
        return primitives;
    }
    const children = createValueArbitrary(depth - 1);
    return fc.oneof(
        primitives,
        { weight: 2, arbitrary: fc.array(children, { maxLength: 3 }) },
        { weight: 2, arbitrary: fc.dictionary(strings, children, { maxKeys: 3 }) },
    );
}

const jsonTexts = fc
    .tuple(createValueArbitrary(5), fc.constantFrom(0, 2, '\t'))
    .map(([value, indentation]) => JSON.stringify(value, null, indentation));

async function expectSameOutcomeAsJsonParse(text) {
    const getOutcome = (parse) => parse().then(JSON.stringify, (error) => error.name);
    const expected = await getOutcome(async () => JSON.parse(text));
    expect(await getOutcome(() => parseJsonInSlices(text, () => {}))).toBe(expected);
}

describe('parseJsonInSlices', () => {
    it('returns what JSON.parse returns', async () => {
        await fc.assert(fc.asyncProperty(jsonTexts, expectSameOutcomeAsJsonParse), { numRuns: 1000 });
    });

    it('rejects exactly the edited texts that JSON.parse rejects', async () => {
        const insertions = fc.string({ unit: syntaxCharacters, maxLength: 2 });
        const deletionLengths = fc.constantFrom(0, 1, 2, Infinity);
        const property = fc.asyncProperty(
            jsonTexts,
            fc.nat(),
            insertions,
            deletionLengths,
            (text, position, insertion, deletionLength) => {
                const offset = position % text.length;
                const editedText = text.slice(0, offset) + insertion + text.slice(offset + deletionLength);
                return expectSameOutcomeAsJsonParse(editedText);
            },
        );
        await fc.assert(property, { numRuns: 3000 });
    });

    it('lets timers run while it parses a long text', async () => {
        const text = JSON.stringify({ items: createRange(50_000).map((index) => ({ index })) });
        const onTimeout = vi.fn();
        setTimeout(onTimeout, 0);
        await parseJsonInSlices(text, () => {});
        expect(onTimeout).toHaveBeenCalled();
    });
});
