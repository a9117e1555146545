import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useBank } from '../../hooks/useContent';
import { findById } from '../../lib/content/lookups';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { ObjectiveGate } from '../shell/ObjectiveGate';
import { CardDetails } from './CardDetails';

export function CardDetailsScreen(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const card = findById(useBank().cards, id);
    if (!card) {
        return <NotFoundScreen />;
    }
    return (
        <ObjectiveGate objectiveId={card.objectiveId}>
            <CardDetails key={card.id} card={card} />
        </ObjectiveGate>
    );
}
