import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { parseQuizLength } from '../../lib/study/quizSelection';
import { decodeScope, type ScopeParams } from '../../lib/study/scopeParams';
import { ObjectiveGate } from '../shell/ObjectiveGate';
import { QuizSessionView } from './QuizSessionView';

export function QuizScreen(): ReactElement {
    const params = useLocalSearchParams<ScopeParams & { questions?: string }>();
    const scope = decodeScope(params);
    const length = parseQuizLength(params.questions);
    return (
        <ObjectiveGate objectiveId={scope.objectiveId}>
            <QuizSessionView key={JSON.stringify([scope, length])} scope={scope} length={length} />
        </ObjectiveGate>
    );
}
