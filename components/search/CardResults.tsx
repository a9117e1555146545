import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useCatalog } from '../../hooks/useContent';
import { useIsPro } from '../../hooks/useRecord';
import { useScrollReset } from '../../hooks/useScrollReset';
import { useProgress } from '../../hooks/useStudyData';
import { formatCount } from '../../lib/format/numbers';
import { filterCards, hasActiveFilter, NO_FILTERS, type CardFilters } from '../../lib/search/cardFilters';
import type { SearchResults } from '../../lib/search/searchIndex';
import { CardList } from '../cards/CardList';
import { openPaywall } from '../shell/navigation';
import { Button } from '../ui/Button';
import { LinkRow } from '../ui/LinkRow';
import { RowGroup } from '../ui/RowGroup';
import { StatusMessage } from '../ui/StatusMessage';
import { DefinitionPanel } from './DefinitionPanel';
import { FilterBar } from './FilterBar';
import { ResultCount } from './ResultCount';
import type { SearchScope } from './searchScopes';
import { SessionButtons } from './SessionButtons';

interface CardResultsProps {
    results: SearchResults;
    hasQuery: boolean;
    filters: CardFilters;
    onChangeFilters(filters: CardFilters): void;
    onChangeScope(scope: SearchScope): void;
}

export const CardResults = memo(function CardResults({
    results,
    hasQuery,
    filters,
    onChangeFilters,
    onChangeScope,
}: CardResultsProps): ReactElement {
    const catalog = useCatalog();
    const progress = useProgress();
    const isPro = useIsPro();
    const { items, isApproximate } = results.cards;
    const listRef = useScrollReset(items);
    const { cards, activeCardIds, lockedCount } = useMemo(
        () => filterCards(items, filters, { catalog, progress, isPro }),
        [items, filters, catalog, progress, isPro],
    );
    const isFiltered = hasActiveFilter(filters);

    const header = (
        <View style={styles.header}>
            <FilterBar filters={filters} onChange={onChangeFilters} />
            {results.definitions.length > 0 && <DefinitionPanel entries={results.definitions} />}
            {lockedCount > 0 && (
                <RowGroup>
                    <LinkRow
                        icon={Lock}
                        title={`${formatCount(lockedCount, cards.length > 0 ? 'more card' : 'card')} in locked domains`}
                        onPress={openPaywall}
                    />
                </RowGroup>
            )}
            {activeCardIds.length > 0 && <SessionButtons cardIds={activeCardIds} />}
            {cards.length > 0 && (
                <ResultCount label={formatCount(cards.length, 'card')} isApproximate={isApproximate} />
            )}
            {cards.length + lockedCount === 0 && (
                <StatusMessage
                    icon={SearchX}
                    title="No cards found"
                    message={isFiltered ? 'No card fits these filters.' : 'Check the spelling, or try fewer words.'}
                >
                    {isFiltered && (
                        <Button variant="outlined" label="Clear filters" onPress={() => onChangeFilters(NO_FILTERS)} />
                    )}
                    {hasQuery && results.glossary.items.length > 0 && (
                        <Button
                            variant="outlined"
                            label="See glossary matches"
                            onPress={() => onChangeScope('glossary')}
                        />
                    )}
                </StatusMessage>
            )}
        </View>
    );
    return <CardList ref={listRef} cards={cards} showsAnswers={hasQuery} header={header} />;
});

const styles = StyleSheet.create({
    header: { gap: SPACE.sm },
});
