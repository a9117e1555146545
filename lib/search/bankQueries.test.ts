import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { bank } from '../../test/support/builtContent';
import { buildSearchIndex } from './searchIndex';

const index = await buildSearchIndex(bank);

function findCards(query) {
    return index.findMatches(query).cards.items;
}

test.each([
    ['ocsp', /OCSP/],
    ['802.1X', /802\.1X/],
    ['S/MIME', /S\/MIME/],
    ['TACACS+', /TACACS\+/],
    ['zero trust', /zero trust/i],
    ['phising', /phishing/i],
    ['port 443', /443/],
    ['MAC', /\bMAC\b/],
    ['multi-factor', /MFA|multifactor/i],
    ['wifi', /Wi-Fi|WPA|WPS/],
    ['online certificate status', /OCSP/],
])('the first result for %s has it as its answer', (query, expectedAnswer) => {
    expect(findCards(query)[0].answer).toMatch(expectedAnswer);
});

test('a word finds every card that contains it', () => {
    const expectedCards = bank.cards.filter((card) => /ransomware/i.test(card.prompt + card.answer + card.explanation));
    expect(expectedCards).not.toEqual([]);
    expect(findCards('ransomware')).toEqual(expect.arrayContaining(expectedCards));
});

test('a pasted prompt finds its card, however long the paste', () => {
    fc.assert(
        fc.property(fc.constantFrom(...bank.cards), (card) => {
            expect(findCards(`${card.prompt} `.repeat(100))).toContain(card);
        }),
        { numRuns: 30 },
    );
});

test.each(['acronym', 'expansion'])('each glossary %s finds its entry and every card that uses it', (field) => {
    const failingEntries = bank.glossary.filter((entry, entryIndex) => {
        const { cards, glossary } = index.findMatches(entry[field]);
        const expectedCards = bank.cards.filter((card) => card.glossaryIndexes.includes(entryIndex));
        return !glossary.items.includes(entry) || expectedCards.some((card) => !cards.items.includes(card));
    });
    expect(failingEntries).toEqual([]);
});

test('no query lists a card twice', () => {
    fc.assert(
        fc.property(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }), fc.lorem()), (query) => {
            const cards = findCards(query);
            expect(new Set(cards).size).toBe(cards.length);
        }),
    );
});

test('"cert" finds certificates, although CERT is an acronym', () => {
    const { items } = index.findMatches('cert').cards;
    expect(items.filter((card) => card.prompt.includes('certificate')).length).toBeGreaterThan(10);
});
