import catalog from '../assets/content/catalog.json';
import type { ContentSource } from '../lib/content/contentSource';
import type { Catalog } from '../lib/content/types';
import { createLazyResource, type LazyResource } from '../lib/util/lazyResource';

/** The content build has validated these files, so they are trusted here. */
function createJsonResource<Value>(importJson: () => Promise<{ default: unknown }>): LazyResource<Value> {
    return createLazyResource(async () => (await importJson()).default as Value);
}

export const bundledContent: ContentSource = {
    catalog: catalog as Catalog,
    bank: createJsonResource(() => import('../assets/content/bank.json')),
    guides: createJsonResource(() => import('../assets/content/guides.json')),
    examForms: createJsonResource(() => import('../assets/content/exams.json')),
    exercises: createJsonResource(() => import('../assets/content/exercises.json')),
};
