import { describe, expect, it } from 'vitest';

import type { Sources } from '../sources';
import {
    createCard,
    createGlossaryEntry,
    createOptions,
    createPrimer,
    createSources,
    listMessages,
} from '../testing/fixtures';
import { checkAcronyms } from './acronyms';

const glossary = [
    createGlossaryEntry('IPsec', 'Internet Protocol Security', ['IPSec']),
    createGlossaryEntry('RA', 'Recovery Agent'),
    createGlossaryEntry('RA', 'Registration Authority'),
];

function runCheck(overrides: Partial<Sources>) {
    return listMessages(checkAcronyms(createSources({ glossary, ...overrides })));
}

describe('checkAcronyms', () => {
    it('names the card that uses an undefined acronym', () => {
        expect(runCheck({ cards: [createCard({ explanation: 'Add CCTV.' })] })).toEqual([
            'no entry for CCTV, used in content/cards/1.1.yaml [perimeter]',
        ]);
    });

    it('names the primer that uses an undefined acronym', () => {
        expect(runCheck({ primers: [{ ...createPrimer(), summary: 'Add CCTV.' }] })).toEqual([
            'no entry for CCTV, used in content/primers/1.1.yaml',
        ]);
    });

    it('ignores unknown capitals in an exhibit', () => {
        expect(runCheck({ cards: [createCard({ exhibit: 'DENY SRC=any' })] })).toEqual([]);
    });

    it('requires an entry for each syllabus acronym', () => {
        expect(runCheck({ syllabusAcronyms: ['AES'] })).toEqual(['no entry for AES, which the syllabus lists']);
    });

    it.each([
        ['no sense for a wrong option', createOptions('Fence', 'Guard', 'Badge', 'An RA')],
        ['no sense for an exhibit', { exhibit: 'role=RA' }],
        ['an unknown sense', { answer: 'An RA', senses: { RA: 'Risk Assessment' } }],
    ])('rejects an ambiguous acronym with %s', (_name, fields) => {
        expect(runCheck({ cards: [createCard(fields)] })).toEqual([
            'senses.RA must be one of: Recovery Agent | Registration Authority',
        ]);
    });

    it('does not count an explanation as testing a syllabus acronym', () => {
        const cards = [createCard({ explanation: 'Use IPsec.' })];
        expect(runCheck({ cards, syllabusAcronyms: ['IPSec'] })).toEqual([
            expect.stringContaining('no card has IPsec'),
        ]);
    });

    it('requires a card for each sense of a syllabus acronym', () => {
        const cards = [createCard({ answer: 'An RA', senses: { RA: 'Recovery Agent' } })];
        expect(runCheck({ cards, syllabusAcronyms: ['RA'] })).toEqual([
            'no card has RA (Registration Authority) in its prompt or answer',
        ]);
    });

    it('rejects a repeated glossary entry', () => {
        expect(runCheck({ glossary: [...glossary, glossary[1]] })).toEqual(['RA (Recovery Agent) is repeated']);
    });

    it('rejects an alias that spells another entry', () => {
        expect(runCheck({ glossary: [...glossary, createGlossaryEntry('IPSec')] })).toEqual([
            'alias IPSec of IPsec also spells another entry',
        ]);
    });
});
