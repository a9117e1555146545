import { assert, jsonValue, property } from 'fast-check';
import { expect, test } from 'vitest';
import { countJsonBytes } from './limits';

test('countJsonBytes equals the UTF-8 length of the JSON', () => {
    assert(
        property(jsonValue({ stringUnit: 'binary' }), (value) => {
            expect(countJsonBytes({ value })).toBe(Buffer.byteLength(JSON.stringify({ value })));
        }),
    );
});
