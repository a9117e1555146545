import { ACRONYM_CARDS_FILE, getCardsFile, getExercisesFile, getFormFile, getPrimerFile } from './sourcePaths';
import type { Sources } from './sources';

function resolveSelector(selector: string, { domains, formIds, objectives }: Sources): string[] {
    if (objectives.some(({ id }) => id === selector)) {
        return [getCardsFile(selector), getPrimerFile(selector)];
    }
    if (formIds.includes(selector)) {
        return [getFormFile(selector)];
    }
    if (selector === 'exercises') {
        return domains.map(({ id }) => getExercisesFile(id));
    }
    if (selector === 'acronym-cards') {
        return [ACRONYM_CARDS_FILE];
    }
    const names = [...formIds, 'exercises', 'acronym-cards'].join(', ');
    throw new Error(`--only: "${selector}" is neither an objective id nor one of ${names}`);
}

/** Turns the comma-separated value of `--only` into source file paths. */
export function resolveSelection(selectors: string, sources: Sources): Set<string> {
    return new Set(selectors.split(',').flatMap((selector) => resolveSelector(selector.trim(), sources)));
}

/** Keeps the questions and guides of `files`, with the whole syllabus and glossary. */
export function filterSources(sources: Sources, files: Set<string>): Sources {
    const isSelected = ({ file }: { file: string }): boolean => files.has(file);
    return {
        ...sources,
        cards: sources.cards.filter(isSelected),
        primers: sources.primers.filter(isSelected),
        sheets: sources.sheets.filter(isSelected),
        forms: sources.forms.filter(isSelected),
        exercises: sources.exercises.filter(isSelected),
    };
}
