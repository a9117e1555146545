import { use, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import type { Bank, Catalog } from '../lib/content/types';
import type { LazyResource } from '../lib/util/lazyResource';

export function useCatalog(): Catalog {
    return useServices().content.catalog;
}

/** Suspends until `resource` has loaded. A failed load reaches the error screen. */
export function useResource<Value>(resource: LazyResource<Value>): Value {
    // Read once: a render that has suspended must call `use` again when React resumes it.
    const [loadedValue] = useState(resource.getValue);
    return loadedValue ?? use(resource.load());
}

export function useBank(): Bank {
    return useResource(useServices().content.bank);
}
