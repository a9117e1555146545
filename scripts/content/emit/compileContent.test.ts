import { describe, expect, it } from 'vitest';

import {
    createCard,
    createChoiceItem,
    createForm,
    createMatchItem,
    createOrderItem,
    createPrimer,
    createSources,
} from '../testing/fixtures';
import { compileContent } from './compileContent';

const choiceIds = Array.from({ length: 8 }, (_, index) => `a-${index}`);
const items = [createMatchItem(), createOrderItem(), ...choiceIds.map((id) => createChoiceItem({ id }))];
const sources = createSources({
    cards: [
        createCard({ id: 'insider', objective: '2.1', topic: 'Insider' }),
        createCard({ id: 'acronym', kind: 'acronym', topic: 'Fencing' }),
        createCard({ id: 'lighting', topic: 'Lighting' }),
        createCard({ id: 'fence-purpose', topic: 'Fencing' }),
        createCard({ id: 'fence-height', topic: 'Fencing' }),
    ],
    primers: [createPrimer()],
    forms: [createForm(items, { free: true })],
    exercises: [{ ...createOrderItem(), title: 'Response' }],
});
const content = compileContent(sources);

describe('compileContent', () => {
    it('puts cards in syllabus order, with acronym cards last in their objective', () => {
        expect(content.bank.cards.map(({ id }) => id)).toEqual([
            'fence-purpose',
            'fence-height',
            'lighting',
            'acronym',
            'insider',
        ]);
    });

    it('leaves card text out of the catalog', () => {
        expect(content.catalog.cards[0]).toEqual({
            id: 'fence-purpose',
            objectiveId: '1.1',
            kind: 'concept',
            core: false,
        });
    });

    it('keeps the opening exercises of a form first', () => {
        expect(content.exams[0].items.slice(0, 2)).toMatchObject([{ id: 'a-match' }, { id: 'a-order' }]);
    });

    it('shuffles the other items of a form', () => {
        const ids = content.exams[0].items.slice(2).map(({ id }) => id);
        expect(ids).not.toEqual(choiceIds);
        expect(ids.toSorted()).toEqual(choiceIds);
    });

    it('gives a form of half the questions half the time', () => {
        expect(content.exams[0].durationMinutes).toBe(sources.exam.durationMinutes / 2);
    });

    it('is deterministic', () => {
        expect(JSON.stringify(compileContent(sources))).toBe(JSON.stringify(content));
    });

    it('leaves source paths out of the output', () => {
        expect(JSON.stringify(content)).not.toContain('.yaml');
    });
});
