import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { FREQUENT_LAPSE_COUNT } from '../../lib/cardHistory/lapses';
import { formatCount } from '../../lib/format/numbers';
import { hasActiveFilter, type CardFilters } from '../../lib/search/cardFilters';
import { openPaywall } from '../shell/navigation';
import { Button } from '../ui/Button';
import { StatusMessage } from '../ui/StatusMessage';

interface NoCardsMessageProps {
    lockedCount: number;
    filters: CardFilters;
    hasGlossaryMatches: boolean;
    onClearFilters(): void;
    onShowGlossary(): void;
}

/** Says why the list is empty and offers the next step. */
export function NoCardsMessage({
    lockedCount,
    filters,
    hasGlossaryMatches,
    onClearFilters,
    onShowGlossary,
}: NoCardsMessageProps): ReactElement {
    const glossaryButton = hasGlossaryMatches && (
        <Button variant="text" label="See glossary matches" onPress={onShowGlossary} />
    );
    if (lockedCount > 0) {
        return (
            <StatusMessage
                icon={Lock}
                title={formatCount(lockedCount, 'locked card')}
                message="Every match is in a locked domain. One purchase opens them all."
            >
                <Button label="See the unlock" onPress={openPaywall} />
                {glossaryButton}
            </StatusMessage>
        );
    }
    return (
        <StatusMessage icon={SearchX} title="No cards found" message={getHint(filters)}>
            {hasActiveFilter(filters) && <Button variant="outlined" label="Clear filters" onPress={onClearFilters} />}
            {glossaryButton}
        </StatusMessage>
    );
}

function getHint(filters: CardFilters): string {
    if (filters.frequentLapses) {
        return `A card keeps slipping once you have learned and forgotten it ${FREQUENT_LAPSE_COUNT} times.`;
    }
    if (filters.starred || filters.suspended) {
        return 'No card fits these filters. You can star or suspend a card from its menu.';
    }
    return hasActiveFilter(filters) ? 'No card fits these filters.' : 'Check the spelling, or try other words.';
}
