import Lock from 'lucide-react-native/icons/lock';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useCatalog } from '../../hooks/useContent';
import { useIsPro } from '../../hooks/useRecord';
import { useScrollReset } from '../../hooks/useScrollReset';
import { useProgress } from '../../hooks/useStudyData';
import { formatCount, formatNumber } from '../../lib/format/numbers';
import { filterCards, NO_FILTERS, type CardFilters } from '../../lib/search/cardFilters';
import type { SearchResults } from '../../lib/search/searchIndex';
import { CardList } from '../cards/CardList';
import { openPaywall } from '../shell/navigation';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DefinitionPanel } from './DefinitionPanel';
import { FilterBar } from './FilterBar';
import { NoCardsMessage } from './NoCardsMessage';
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

    const header = (
        <View style={styles.header}>
            <FilterBar filters={filters} onChange={onChangeFilters} />
            {results.definitions.length > 0 && <DefinitionPanel entries={results.definitions} />}
            {activeCardIds.length > 0 && <SessionButtons cardIds={activeCardIds} />}
            {cards.length > 0 ? (
                <View style={[layout.spreadRow, lockedCount > 0 && styles.countsWithButton]}>
                    <ResultCount label={formatCount(cards.length, 'card')} isApproximate={isApproximate} />
                    {lockedCount > 0 && (
                        <Touchable onPress={openPaywall} style={styles.lockedButton}>
                            <Icon glyph={Lock} size="small" tone="accent" />
                            <Text variant="tag" tone="accent" style={layout.shrink}>
                                {`${formatNumber(lockedCount)} more in locked domains`}
                            </Text>
                        </Touchable>
                    )}
                </View>
            ) : (
                <NoCardsMessage
                    lockedCount={lockedCount}
                    filters={filters}
                    hasGlossaryMatches={hasQuery && results.glossary.items.length > 0}
                    onClearFilters={() => onChangeFilters(NO_FILTERS)}
                    onShowGlossary={() => onChangeScope('glossary')}
                />
            )}
        </View>
    );
    // The key drops the deferred rows at once when a refund locks their cards.
    return <CardList key={String(isPro)} ref={listRef} cards={cards} showsAnswers={hasQuery} header={header} />;
});

const styles = StyleSheet.create({
    header: { gap: SPACE.sm },
    // The button's touch target already spaces the line.
    countsWithButton: { marginTop: -SPACE.xs, marginBottom: -SPACE.sm },
    lockedButton: {
        flexDirection: 'row',
        flexShrink: 1,
        alignItems: 'center',
        gap: SPACE.xs,
        paddingHorizontal: SPACE.xs,
    },
});
