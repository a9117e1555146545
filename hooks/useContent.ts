import { use } from 'react';
import { useServices } from '../contexts/ServicesContext';
import type { Bank, Catalog } from '../lib/content/types';
import type { LazyResource } from '../lib/util/lazyResource';

export function useCatalog(): Catalog {
    return useServices().content.catalog;
}

/** Suspends until `resource` has loaded. A failed load reaches the error screen. */
export function useResource<Value>(resource: LazyResource<Value>): Value {
    return resource.getValue() ?? use(resource.load());
}

export function useBank(): Bank {
    return useResource(useServices().content.bank);
}
