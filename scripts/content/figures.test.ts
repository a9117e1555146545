import { describe, expect, it } from 'vitest';

import { tabulateCardsByDomain, tabulateCardsByFile } from './figures';
import { createCard, createSources } from './testing/fixtures';

const sources = createSources({
    cards: [
        createCard({ kind: 'scenario', core: true, tags: ['ports'], exhibit: 'log', source: 'GDPR, Article 17' }),
        createCard({ file: 'content/cards/2.1.yaml', objective: '2.1' }),
    ],
});

describe('figures', () => {
    it('counts each domain and the whole bank', () => {
        expect(tabulateCardsByDomain(sources)).toMatchObject({
            '1.0': { cards: 1, 'sourced %': 100 },
            '2.0': { cards: 1, 'sourced %': 0 },
            all: { cards: 2, scenarios: 1, core: 1, ports: 1, exhibits: 1, 'sourced %': 50, 'longest %': 25 },
        });
    });

    it('has a row for each file and one for all of them', () => {
        expect(Object.keys(tabulateCardsByFile(sources))).toEqual(['1.1', '2.1', 'together']);
    });
});
