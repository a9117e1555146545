import { memo, useState, type ReactElement } from 'react';
import { useSearchResults } from '../../hooks/useSearchResults';
import { NO_FILTERS } from '../../lib/search/cardFilters';
import { isBlankQuery } from '../../lib/search/query';
import { Banner } from '../ui/Banner';
import { PageTitle } from '../ui/PageTitle';
import { Screen } from '../ui/Screen';
import { SegmentedPicker } from '../ui/SegmentedPicker';
import { Spinner } from '../ui/Spinner';
import { CardResults } from './CardResults';
import { GlossaryResults } from './GlossaryResults';
import { SearchField } from './SearchField';
import { SEARCH_SCOPES, type SearchScope } from './searchScopes';

export const SearchScreen = memo(function SearchScreen(): ReactElement {
    const [query, setQuery] = useState('');
    const [scope, setScope] = useState<SearchScope>('cards');
    const [filters, setFilters] = useState(NO_FILTERS);
    const { value: results, hasFailed, retryLoad } = useSearchResults(query);

    return (
        <Screen scrolls={false}>
            <PageTitle
                title="Search"
                trailing={
                    <SegmentedPicker label="Search in" options={SEARCH_SCOPES} value={scope} onChange={setScope} />
                }
            />
            <SearchField query={query} onChange={setQuery} />
            {hasFailed && (
                <Banner
                    tone="negative"
                    message="Search could not start."
                    action={{ label: 'Try again', onPress: retryLoad }}
                />
            )}
            {!results && !hasFailed && <Spinner />}
            {results && scope === 'cards' && (
                <CardResults
                    results={results}
                    hasQuery={!isBlankQuery(query)}
                    filters={filters}
                    onChangeFilters={setFilters}
                    onChangeScope={setScope}
                />
            )}
            {results && scope === 'glossary' && <GlossaryResults results={results} onChangeScope={setScope} />}
        </Screen>
    );
});
