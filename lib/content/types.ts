export interface ExamInfo {
    name: string;
    code: string;
    questionCount: number;
    durationMinutes: number;
}

export interface Domain {
    id: string;
    title: string;
    /** Fits the tablet sidebar. */
    shortTitle: string;
    order: number;
    free: boolean;
    /** Share of the exam, in percent. */
    weight: number;
}

export interface Objective {
    id: string;
    domainId: string;
    title: string;
}

export type CardKind = 'concept' | 'scenario' | 'acronym';

/** The fields that queues and statistics need: a card without its text. */
export interface CardSummary {
    id: string;
    objectiveId: string;
    kind: CardKind;
    core: boolean;
}

/** The text that cards, exam questions and exercises have in common. */
export interface QuestionText {
    prompt: string;
    exhibit?: string;
    explanation: string;
    source?: string;
    /** Indexes into `Bank.glossary` of the acronyms in the prompt, exhibit, answer and explanation. */
    glossaryIndexes: number[];
}

export interface ChoiceQuestion extends QuestionText {
    options: string[];
    correctIndex: number;
    /** One note per option, in order; empty for the correct option. */
    optionNotes: string[];
    /** Indexes into `Bank.glossary` of the acronyms that only the wrong options and their notes use. */
    optionGlossaryIndexes: number[];
}

export interface Card extends CardSummary, ChoiceQuestion {
    topic?: string;
    answer: string;
    contentVersion: number;
}

export interface GlossaryEntry {
    acronym: string;
    expansion: string;
    meaning: string;
}

/** The bank without its text. It is all that start-up loads. Cards are in syllabus order. */
export interface Catalog {
    contentVersion: number;
    exam: ExamInfo;
    domains: Domain[];
    objectives: Objective[];
    cards: CardSummary[];
}

export interface Bank extends Catalog {
    cards: Card[];
    glossary: GlossaryEntry[];
}

export interface Primer {
    objectiveId: string;
    summary: string;
    sections: { heading: string; body: string }[];
    contrasts: { heading: string; terms: { term: string; cue: string }[] }[];
    sources: string[];
}

export interface ReferenceGroup {
    heading: string;
    /** True when the rows are the steps of a process. */
    ordered: boolean;
    rows: { term: string; value?: string; detail: string }[];
    source?: string;
}

export interface ReferenceSheet {
    id: string;
    title: string;
    summary: string;
    groups: ReferenceGroup[];
}

export interface Guides {
    primers: Primer[];
    sheets: ReferenceSheet[];
}
