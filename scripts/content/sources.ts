import type { z } from 'zod';

import type { Domain, ExamInfo, Objective } from '../../lib/content/types';
import type { acronymCardSchema, cardSchema } from './schemas/cards';
import type { primerSchema, sheetSchema } from './schemas/guides';
import type { blankSchema, exerciseSchema, formItemSchema } from './schemas/items';
import type { glossaryEntrySchema } from './schemas/syllabus';

export type InFile<Value> = Value & { file: string };

export type CardSource = InFile<z.output<typeof cardSchema | typeof acronymCardSchema>> & {
    type: 'choice';
    objective: string;
};
export type ItemSource = InFile<z.output<typeof formItemSchema>>;
export type ExerciseSource = InFile<z.output<typeof exerciseSchema>>;
/** Cards and exercises have every field of an exam item, so one type stands for all three. */
export type QuestionSource = ItemSource;
export type QuestionOfType<Type extends QuestionSource['type']> = Extract<QuestionSource, { type: Type }>;
export type ChoiceSource = QuestionOfType<'choice'>;
type BlankSource = z.output<typeof blankSchema>;
export type FormSource = InFile<{ id: string; title: string; free: boolean; items: ItemSource[] }>;
export type PrimerSource = InFile<z.output<typeof primerSchema>> & { objective: string };
export type SheetSource = InFile<z.output<typeof sheetSchema>> & { id: string };
export type GlossarySource = z.output<typeof glossaryEntrySchema>;

/** Everything under content/ that passed its schema. */
export interface Sources {
    contentVersion: number;
    exam: ExamInfo;
    domains: Domain[];
    objectives: Objective[];
    /** The forms that the manifest lists, including those that failed to load. */
    formIds: string[];
    topicsByObjective: Partial<Record<string, string[]>>;
    syllabusAcronyms: string[];
    nonAcronyms: string[];
    glossary: GlossarySource[];
    cards: CardSource[];
    primers: PrimerSource[];
    sheets: SheetSource[];
    forms: FormSource[];
    exercises: ExerciseSource[];
}

export function listQuestions(sources: Sources): QuestionSource[] {
    return [...sources.cards, ...sources.forms.flatMap((form) => form.items), ...sources.exercises];
}

/** The answer first, then the wrong options. */
export function listChoiceOptions({ answer, wrong }: ChoiceSource): string[] {
    return [answer, ...wrong.map(({ option }) => option)];
}

export function listBlanks({ rows }: QuestionOfType<'table'>): BlankSource[] {
    return rows.flatMap(({ cells }) => cells).filter((cell) => typeof cell !== 'string');
}

export function getDomainId(objectiveId: string): string {
    return `${Number.parseInt(objectiveId, 10)}.0`;
}

export function filterByDomain<Question extends QuestionSource>(questions: Question[], domainId: string): Question[] {
    return questions.filter((question) => getDomainId(question.objective) === domainId);
}
