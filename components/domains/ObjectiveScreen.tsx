import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ObjectiveGate } from '../shell/ObjectiveGate';
import { ObjectiveDetail } from './ObjectiveDetail';

export function ObjectiveScreen(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    return (
        <ObjectiveGate objectiveId={id}>
            <ObjectiveDetail key={id} objectiveId={id} />
        </ObjectiveGate>
    );
}
