import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createSourcesWithCard, listMessages } from '../testing/fixtures';
import { checkAddresses } from './addresses';

function checkExhibit(exhibit: string) {
    return listMessages(checkAddresses(createSourcesWithCard({ exhibit })));
}

describe('checkAddresses', () => {
    it.each([
        '10.0.0.5',
        '192.0.3.1',
        '2001:db9::1',
        'fe80::1',
        'examp1e.com',
        'notexample.org',
        'example.com.evil.net',
    ])('rejects %s', (host) => {
        expect(checkExhibit(`sent to ${host}.`)).toEqual([expect.stringContaining(host)]);
    });

    it.each([
        '2001:db8:12::1 2001:db8::/32',
        'ana@mail.example.com https://shop.example/cart',
        '0.0.0.0/0 127.0.0.1 255.255.255.0 0.0.0.255',
        '00:1a:2b:3c:4d:5e 12/Mar/2026:09:15:22',
        'invoice.pdf.exe run.sh System.Net.WebClient',
        '1.3.6.1.2.1.1.5',
    ])('accepts %s', (exhibit) => {
        expect(checkExhibit(exhibit)).toEqual([]);
    });

    it('accepts every documentation address with any port', () => {
        const network = fc.constantFrom('192.0.2', '198.51.100', '203.0.113');
        fc.assert(
            fc.property(network, fc.nat(255), fc.nat(65535), (prefix, host, port) => {
                expect(checkExhibit(`src=${prefix}.${host}:${port}`)).toEqual([]);
            }),
        );
    });

    it('checks prompts', () => {
        expect(checkAddresses(createSourcesWithCard({ prompt: 'Who is 192.168.1.4?' }))).toHaveLength(1);
    });

    it('lets an explanation teach a private range', () => {
        expect(checkAddresses(createSourcesWithCard({ explanation: '10.0.0.0/8 is private.' }))).toEqual([]);
    });
});
