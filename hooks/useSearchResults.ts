import { useMemo } from 'react';
import type { Bank } from '../lib/content/types';
import { getSearchIndexResource } from '../lib/search/indexResource';
import { isBlankQuery } from '../lib/search/query';
import type { SearchResults } from '../lib/search/searchIndex';
import { useBank } from './useContent';
import { useResourceStatus, type ResourceStatus } from './useResourceStatus';

/** Starts to build the index. A blank `query` lists everything at once; any other waits for the index. */
export function useSearchResults(query: string): ResourceStatus<SearchResults> {
    const bank = useBank();
    const { value: index, hasFailed, retryLoad } = useResourceStatus(getSearchIndexResource(bank));
    const allResults = useMemo(() => listAllResults(bank), [bank]);
    const value = useMemo(
        () => (isBlankQuery(query) ? allResults : index?.findMatches(query)),
        [allResults, index, query],
    );
    return { value, hasFailed, retryLoad };
}

function listAllResults({ cards, glossary }: Bank): SearchResults {
    return {
        cards: { items: cards, isApproximate: false },
        glossary: { items: glossary, isApproximate: false },
        definitions: [],
    };
}
