import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement } from 'react';
import { useScrollReset } from '../../hooks/useScrollReset';
import { formatCount } from '../../lib/format/numbers';
import type { SearchResults } from '../../lib/search/searchIndex';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { PanelList } from '../ui/PanelList';
import { StatusMessage } from '../ui/StatusMessage';
import { GlossaryTerm } from './GlossaryTerm';
import { ResultCount } from './ResultCount';
import type { SearchScope } from './searchScopes';

interface GlossaryResultsProps {
    results: SearchResults;
    onChangeScope(scope: SearchScope): void;
}

export const GlossaryResults = memo(function GlossaryResults({
    results,
    onChangeScope,
}: GlossaryResultsProps): ReactElement {
    const { items, isApproximate } = results.glossary;
    const listRef = useScrollReset(items);
    const header =
        items.length > 0 ? (
            <ResultCount label={formatCount(items.length, 'term')} isApproximate={isApproximate} />
        ) : (
            <StatusMessage
                icon={SearchX}
                title="No terms found"
                message="The glossary explains the exam’s acronyms. Other terms are on the cards."
            >
                <Button variant="outlined" label="Search the cards" onPress={() => onChangeScope('cards')} />
            </StatusMessage>
        );
    return (
        <PanelList
            ref={listRef}
            // The rows hold no controls, so the list itself takes the focus for scrolling by keyboard.
            tabIndex={0}
            data={items}
            keyExtractor={(entry) => entry.acronym + entry.expansion}
            renderItem={({ item }) => (
                <Panel testID="glossary-row">
                    <GlossaryTerm entry={item} />
                </Panel>
            )}
            ListHeaderComponent={header}
        />
    );
});
