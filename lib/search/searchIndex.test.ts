import { describe, expect, test } from 'vitest';
import { buildSearchIndex } from './searchIndex';

const glossary = [
    { acronym: 'OCSP', expansion: 'Online Certificate Status Protocol', meaning: 'Checks for revocation.' },
    { acronym: 'MAC', expansion: 'Mandatory Access Control', meaning: 'Compares labels with clearances.' },
    { acronym: 'MAC', expansion: 'Media Access Control', meaning: 'Addresses a network interface.' },
    { acronym: 'MFA', expansion: 'Multifactor Authentication', meaning: 'Needs two kinds of proof.' },
    { acronym: 'HTTPS', expansion: 'Hypertext Transfer Protocol Secure', meaning: 'Encrypts web traffic.' },
];

const cardFieldsById = {
    'ocsp-mention': { explanation: 'Unlike OCSP, the list can be stale.', glossaryIndexes: [0] },
    'ocsp-answer': { answer: 'OCSP', glossaryIndexes: [0] },
    'mac-labels': { answer: 'MAC', glossaryIndexes: [1] },
    'mac-address': { prompt: 'A switch learns a MAC address.', glossaryIndexes: [2] },
    machine: { answer: 'A virtual machine' },
    multifactor: { answer: 'Multifactor authentication' },
    https: { answer: 'HTTPS', explanation: 'It uses port 443.', glossaryIndexes: [4] },
    http: { answer: 'HTTP' },
    '802-1x': { answer: '802.1X', prompt: 'Wi-Fi clients sign in.' },
    smime: { answer: 'S/MIME' },
    tacacs: { answer: 'TACACS+' },
    'zero-day': { answer: 'A zero-day in a trust store' },
    'zero-trust': { explanation: 'That is the zero trust model.' },
    phishing: { answer: 'Phishing', options: ['Phishing', 'Tailgating'] },
    policy: { answer: 'Password policy', explanation: 'It stores a hash.' },
};

const cards = Object.entries(cardFieldsById).map(([id, fields]) => ({
    id,
    prompt: '',
    answer: '',
    explanation: '',
    glossaryIndexes: [],
    ...fields,
}));
const index = await buildSearchIndex({ cards, glossary });

function findCardIds(query) {
    return index.findMatches(query).cards.items.map((card) => card.id);
}

describe('spelling', () => {
    test.each([
        ['802.1X', '802-1x'],
        ['8021x', '802-1x'],
        ['S/MIME', 'smime'],
        ['smime', 'smime'],
        ['TACACS+', 'tacacs'],
        ['tacacs', 'tacacs'],
        ['wifi', '802-1x'],
        ['wi fi', '802-1x'],
        ['multi-factor', 'multifactor'],
        ['multi factor', 'multifactor'],
        ['zero-trust', 'zero-trust'],
    ])('%s is found whatever its punctuation and case', (query, expectedId) => {
        expect(index.findMatches(query).cards).toMatchObject({ items: [{ id: expectedId }], isApproximate: false });
    });

    test('a prefix finds the whole word', () => {
        expect(findCardIds('phis')).toEqual(['phishing']);
    });

    test.each(['policies', 'hashes', 'passwords'])('the plural %s finds its singular', (query) => {
        expect(index.findMatches(query).cards).toMatchObject({ items: [{ id: 'policy' }], isApproximate: false });
    });

    test.each([
        ['phising', 'phishing'],
        ['oscp', 'ocsp-answer'],
        ['multyfacter', 'multifactor'],
        ['virtualmachine', 'machine'],
    ])('the typo %s gives an approximate match', (query, expectedId) => {
        const { items, isApproximate } = index.findMatches(query).cards;
        expect([items[0].id, isApproximate]).toEqual([expectedId, true]);
    });

    test('a number is never corrected', () => {
        expect(findCardIds('8443')).toEqual([]);
    });
});

describe('acronyms', () => {
    test('an expansion finds the cards that use its acronym', () => {
        expect(findCardIds('online certificate status')).toEqual(['ocsp-answer', 'ocsp-mention']);
    });

    test('an acronym finds a card that spells it out', () => {
        expect(findCardIds('mfa')).toEqual(['multifactor']);
    });

    test('an expansion finds only its own sense of an ambiguous acronym', () => {
        expect(findCardIds('media access control')).toEqual(['mac-address']);
    });

    test('an acronym is not a prefix', () => {
        expect(findCardIds('mac')).toEqual(['mac-labels', 'mac-address']);
    });

    test('an acronym that ends in S is not a plural', () => {
        expect(findCardIds('https')).toEqual(['https']);
    });

    test('every sense of an acronym is defined', () => {
        expect(index.findMatches('MAC').definitions).toEqual([glossary[1], glossary[2]]);
    });

    test('the start of an expansion is defined', () => {
        expect(index.findMatches('online cert').definitions).toEqual([glossary[0]]);
    });

    test('the glossary is searched by meaning', () => {
        expect(index.findMatches('revocation').glossary.items).toEqual([glossary[0]]);
    });
});

describe('ranking', () => {
    test('a match in the answer outranks one in the explanation', () => {
        expect(findCardIds('ocsp')).toEqual(['ocsp-answer', 'ocsp-mention']);
    });

    test('a phrase outranks its scattered words', () => {
        expect(findCardIds('"zero trust"')).toEqual(['zero-trust', 'zero-day']);
    });

    test('a further word narrows the results', () => {
        expect(findCardIds('ocsp stale')).toEqual(['ocsp-mention']);
    });

    test('question words are ignored', () => {
        expect(index.findMatches('what is OCSP?').cards).toEqual(index.findMatches('ocsp').cards);
    });

    test('the rarest word decides when no card has every word', () => {
        expect(index.findMatches('zero tacacs').cards).toMatchObject({
            items: [{ id: 'tacacs' }],
            isApproximate: true,
        });
    });

    test('wrong options are not searched', () => {
        expect(findCardIds('tailgating')).toEqual([]);
    });
});

test.each(['', '   ', '?!*(', '密码'])('the query "%s" has no words and matches nothing', (query) => {
    expect(index.findMatches(query)).toMatchObject({ cards: { items: [] }, glossary: { items: [] }, definitions: [] });
});

test.each([
    ['ph', 'the start of an answer', ['phishing']],
    ['fi', 'a whole word of a prompt', ['802-1x']],
    ['ha', 'no longer word of an explanation', []],
])('the two letters "%s" match %s', (query, _description, expectedIds) => {
    expect(findCardIds(query)).toEqual(expectedIds);
});
