import type { ExamForm, Exercise } from '../../../lib/content/examTypes';
import type { Bank, Catalog, ExamInfo, Guides } from '../../../lib/content/types';
import { getOpeningExerciseCount } from '../formLayout';
import { shuffleByKey } from '../shuffleByKey';
import type { CardSource, FormSource, Sources } from '../sources';
import { createGlossaryIndex, type GlossaryIndex } from '../text/glossaryIndex';
import { compileCard, compileHandsOnItem, compileItem } from './compileQuestions';

/** Each property becomes a JSON file of the same name. */
export interface CompiledContent {
    bank: Bank;
    catalog: Catalog;
    guides: Guides;
    exams: ExamForm[];
    exercises: Exercise[];
}

/** By objective, then by topic with acronym cards last. Cards of one topic keep their source order. */
function sortCards({ cards, objectives, topicsByObjective }: Sources): CardSource[] {
    return objectives.flatMap(({ id }) => {
        const topics = topicsByObjective[id] ?? [];
        const getRank = (card: CardSource): number =>
            card.kind === 'acronym' ? topics.length : topics.indexOf(card.topic);
        return cards
            .filter(({ objective }) => objective === id)
            .sort((first, second) => getRank(first) - getRank(second));
    });
}

function compileGuides({ primers, sheets }: Sources): Guides {
    return {
        primers: primers.map(({ objective, summary, sections, contrasts, sources }) => ({
            objectiveId: objective,
            summary,
            sections,
            contrasts,
            sources,
        })),
        sheets: sheets.map(({ id, title, summary, groups }) => ({ id, title, summary, groups })),
    };
}

function compileForm(form: FormSource, exam: ExamInfo, glossaryIndex: GlossaryIndex): ExamForm {
    const items = form.items.map((item) => compileItem(item, glossaryIndex));
    const exerciseCount = getOpeningExerciseCount(form);
    return {
        id: form.id,
        title: form.title,
        free: form.free,
        durationMinutes: Math.round((exam.durationMinutes * items.length) / exam.questionCount),
        items: [...items.slice(0, exerciseCount), ...shuffleByKey(items.slice(exerciseCount), form.id)],
    };
}

export function compileContent(sources: Sources): CompiledContent {
    const { contentVersion, exam, domains, objectives } = sources;
    const glossaryIndex = createGlossaryIndex(sources.glossary, sources.nonAcronyms);
    const glossary = sources.glossary.map(({ acronym, expansion, meaning }) => ({ acronym, expansion, meaning }));
    const cards = sortCards(sources).map((card) => compileCard(card, glossaryIndex));
    const cardSummaries = cards.map(({ id, objectiveId, kind, core }) => ({ id, objectiveId, kind, core }));
    return {
        bank: { contentVersion, exam, domains, objectives, cards, glossary },
        catalog: { contentVersion, exam, domains, objectives, cards: cardSummaries },
        guides: compileGuides(sources),
        exams: sources.forms.map((form) => compileForm(form, exam, glossaryIndex)),
        exercises: sources.exercises.map((exercise) => ({
            ...compileHandsOnItem(exercise, glossaryIndex),
            title: exercise.title,
        })),
    };
}
