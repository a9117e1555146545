import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { decodeScope, type ScopeParams } from '../../lib/study/scopeParams';
import { ObjectiveGate } from '../shell/ObjectiveGate';
import { StudySessionView } from './StudySessionView';

export function StudyScreen(): ReactElement {
    const scope = decodeScope(useLocalSearchParams<ScopeParams>());
    return (
        <ObjectiveGate objectiveId={scope.objectiveId}>
            <StudySessionView key={JSON.stringify(scope)} scope={scope} />
        </ObjectiveGate>
    );
}
