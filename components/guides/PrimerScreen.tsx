import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ObjectiveGate } from '../shell/ObjectiveGate';
import { PrimerView } from './PrimerView';

export function PrimerScreen(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    return (
        <ObjectiveGate objectiveId={id}>
            <PrimerView objectiveId={id} />
        </ObjectiveGate>
    );
}
