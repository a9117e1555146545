import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useResource } from '../../hooks/useContent';
import { findById } from '../../lib/content/lookups';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { Deferred } from '../ui/Deferred';
import { RowGroup } from '../ui/RowGroup';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { TitleBar } from '../ui/TitleBar';
import { TermRow } from './TermRow';

/** A reference sheet. The sheets are free, so it has no gate. */
export function ReferenceScreen(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const sheet = findById(useResource(useServices().content.guides).sheets, id);
    if (!sheet) {
        return <NotFoundScreen />;
    }
    const [firstGroup, ...otherGroups] = sheet.groups.map(({ heading, ordered, rows, source }) => (
        <RowGroup key={heading} heading={heading} footnote={source && `Source: ${source}`}>
            {rows.map((row, index) => (
                <TermRow key={row.term} {...row} stepNumber={ordered ? index + 1 : undefined} />
            ))}
        </RowGroup>
    ));
    return (
        <Screen header={<TitleBar title={sheet.title} />}>
            <Text tone="neutral">{sheet.summary}</Text>
            {firstGroup}
            <Deferred>{otherGroups}</Deferred>
        </Screen>
    );
}
