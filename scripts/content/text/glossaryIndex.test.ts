import { describe, expect, it } from 'vitest';

import { createGlossaryEntry } from '../testing/fixtures';
import { createGlossaryIndex } from './glossaryIndex';

const glossaryIndex = createGlossaryIndex(
    [
        createGlossaryEntry('MAC', 'Media Access Control'),
        createGlossaryEntry('MAC', 'Message Authentication Code'),
        createGlossaryEntry('IPsec', 'Internet Protocol Security', ['IPSec']),
        ...['AV', 'IP', 'OS', 'SNMP', 'TACACS+', 'TCP', 'TCP/IP'].map((acronym) => createGlossaryEntry(acronym)),
    ],
    ['ID', 'AV:N'],
);

describe('findAcronyms', () => {
    it.each([
        ['plurals and possessives', "IPs, OSes and TCP's flags", ['IP', 'OS', 'TCP']],
        ['a version suffix', 'SNMPv2c', ['SNMP']],
        ['an alias', 'IPSec', ['IPsec']],
        ['the longest spelling', 'TCP/IP', ['TCP/IP']],
        ['punctuation in an acronym', 'Use TACACS+.', ['TACACS+']],
        ['whole words only', 'HMAC and OSPF', []],
        ['exact case only', 'a Mac on tcp', []],
        ['nothing inside a listed non-acronym', 'AV:N/AC:L', []],
    ])('matches %s', (_name, text, expectedAcronyms) => {
        expect(glossaryIndex.findAcronyms([text])).toEqual(expectedAcronyms);
    });
});

describe('findEntryIndexes', () => {
    it('links the stated sense once', () => {
        expect(glossaryIndex.findEntryIndexes(['A MAC', 'MACs'], { MAC: 'Message Authentication Code' })).toEqual([1]);
    });

    it('does not guess a sense', () => {
        expect(glossaryIndex.findEntryIndexes(['A MAC'], {})).toEqual([]);
    });
});

describe('findUndefinedAcronyms', () => {
    it('finds uppercase and mixed-case acronyms', () => {
        expect(glossaryIndex.findUndefinedAcronyms(['TLS, IoT, SaaS and 3DES over TCP'])).toEqual([
            'TLS',
            'IoT',
            'SaaS',
            '3DES',
        ]);
    });

    it('skips product names and listed non-acronyms', () => {
        expect(glossaryIndex.findUndefinedAcronyms(['A PowerShell script lists Wi-Fi IDs.'])).toEqual([]);
    });
});
