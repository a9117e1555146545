import type { Bank } from '../content/types';
import { createLazyResource } from '../util/lazyResource';
import { memoizeByIdentity } from '../util/memoize';

/** The dynamic import keeps minisearch off the start path. */
export const getSearchIndexResource = memoizeByIdentity((bank: Bank) =>
    createLazyResource(async () => (await import('./searchIndex')).buildSearchIndex(bank)),
);
