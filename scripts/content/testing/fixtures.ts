import type { Problem } from '../problems';
import type {
    CardSource,
    ChoiceSource,
    FormSource,
    GlossarySource,
    ItemSource,
    PrimerSource,
    QuestionOfType,
    Sources,
} from '../sources';

const ITEM_FIELDS = { file: 'content/exams/form-a.yaml', objective: '1.1', explanation: 'An explanation.', senses: {} };

export function listMessages(problems: Problem[]): string[] {
    return problems.map(({ message }) => message);
}

export function createOptions(answer: string, ...wrongOptions: string[]): Pick<ChoiceSource, 'answer' | 'wrong'> {
    return { answer, wrong: wrongOptions.map((option) => ({ option, note: `Note on ${option}.` })) };
}

/** The default options are equally long and share no word, so every guesser scores 25%. */
export function createChoiceItem(overrides: Partial<ChoiceSource> = {}): ChoiceSource {
    const options = createOptions('Fence', 'Guard', 'Badge', 'Alarm');
    return {
        ...ITEM_FIELDS,
        id: 'a-choice',
        type: 'choice',
        prompt: 'Which control marks a perimeter?',
        ...options,
        ...overrides,
    };
}

export function createCard(overrides: Partial<CardSource> = {}): CardSource {
    const question = createChoiceItem({ file: 'content/cards/1.1.yaml', id: 'perimeter' });
    return {
        ...question,
        topic: 'Fencing',
        kind: 'concept',
        core: false,
        tags: [],
        version: 1,
        ...overrides,
    } as CardSource;
}

export function createSelectItem(
    correctOptions = ['Lock', 'Gate'],
    wrongOptions = ['Policy', 'Audit', 'Memo'],
): QuestionOfType<'select'> {
    const options = [...correctOptions, ...wrongOptions].map((text) => ({
        text,
        correct: correctOptions.includes(text),
        note: `Note on ${text}.`,
    }));
    return { ...ITEM_FIELDS, id: 'a-select', type: 'select', prompt: 'Which are physical? Choose two.', options };
}

export function createMatchItem(): QuestionOfType<'match'> {
    const categoryByText = { Bollard: 'Preventive', Wall: 'Preventive', Camera: 'Detective', Sensor: 'Detective' };
    const entries = Object.entries(categoryByText).map(([text, category]) => ({
        text,
        category,
        note: `Note on ${text}.`,
    }));
    return {
        ...ITEM_FIELDS,
        id: 'a-match',
        type: 'match',
        prompt: 'Match each control to its type.',
        categories: ['Preventive', 'Detective'],
        entries,
    };
}

export function createOrderItem(stepTexts = ['Prepare', 'Detect', 'Contain', 'Recover']): QuestionOfType<'order'> {
    const steps = stepTexts.map((text) => ({ text, note: `Note on ${text}.` }));
    return { ...ITEM_FIELDS, id: 'a-order', type: 'order', prompt: 'Put the steps in order.', steps };
}

export function createTableItem(): QuestionOfType<'table'> {
    const rows = ['443', '22', '636'].map((answer, index) => ({
        label: `Rule ${index + 1}`,
        cells: ['Allow', { answer, wrong: ['80', '23'], note: `Note on ${answer}.` }],
    }));
    return {
        ...ITEM_FIELDS,
        id: 'a-table',
        type: 'table',
        prompt: 'Complete the rules.',
        columns: ['Action', 'Port'],
        rows,
    };
}

export function createForm(items: ItemSource[], overrides: Partial<FormSource> = {}): FormSource {
    return { file: ITEM_FIELDS.file, id: 'form-a', title: 'Practice exam A', free: false, items, ...overrides };
}

/** Every field but the summary has one word, which makes 14. */
export function createPrimer(wordCount = 400): PrimerSource {
    const section = { heading: 'Heading', body: 'Body.' };
    const term = { term: 'Term', cue: 'Cue.' };
    const contrast = { heading: 'Contrast', terms: [term, term] };
    return {
        file: 'content/primers/1.1.yaml',
        objective: '1.1',
        summary: 'word '.repeat(wordCount - 14).trim(),
        sections: [section, section],
        contrasts: [contrast, contrast],
        sources: [],
    };
}

export function createGlossaryEntry(acronym: string, expansion = 'Expansion', aliases: string[] = []): GlossarySource {
    return { acronym, expansion, meaning: 'A meaning.', aliases };
}

export function createSources(overrides: Partial<Sources> = {}): Sources {
    return {
        contentVersion: 1,
        exam: { name: 'Security+', code: 'SY0-701', questionCount: 20, durationMinutes: 40 },
        domains: [
            { id: '1.0', title: 'Concepts', shortTitle: 'Concepts', order: 1, free: true, weight: 58 },
            { id: '2.0', title: 'Threats', shortTitle: 'Threats', order: 2, free: false, weight: 42 },
        ],
        objectives: [
            { id: '1.1', domainId: '1.0', title: 'Controls' },
            { id: '2.1', domainId: '2.0', title: 'Actors' },
        ],
        formIds: ['form-a'],
        topicsByObjective: { '1.1': ['Fencing', 'Lighting'], '2.1': ['Insider'] },
        syllabusAcronyms: [],
        nonAcronyms: [],
        glossary: [],
        cards: [],
        primers: [],
        sheets: [],
        forms: [],
        exercises: [],
        ...overrides,
    };
}

export function createSourcesWithCard(overrides: Partial<CardSource>): Sources {
    return createSources({ cards: [createCard(overrides)] });
}

export function createSourcesWithItems(...items: ItemSource[]): Sources {
    return createSources({ forms: [createForm(items)] });
}
