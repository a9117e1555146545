import type { LazyResource } from '../util/lazyResource';
import type { ExamForm, Exercise } from './examTypes';
import type { Bank, Catalog, Guides } from './types';

/** The bundled content. Only the catalog loads at start. */
export interface ContentSource {
    catalog: Catalog;
    bank: LazyResource<Bank>;
    guides: LazyResource<Guides>;
    examForms: LazyResource<ExamForm[]>;
    exercises: LazyResource<Exercise[]>;
}

export function clearContentFailures({ bank, guides, examForms, exercises }: ContentSource): void {
    [bank, guides, examForms, exercises].forEach((resource) => resource.clearFailure());
}
