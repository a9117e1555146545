import type { ReactElement } from 'react';
import { useStudyData } from '../../hooks/useStudyData';
import { getObjectiveCards } from '../../lib/content/lookups';
import type { Objective } from '../../lib/content/types';
import { formatCount } from '../../lib/format/numbers';
import { getObjectiveMastery } from '../../lib/insights/mastery';
import { getDueSeenCards } from '../../lib/study/activeCards';
import { getCaughtUpMessage } from '../../lib/study/caughtUpMessage';
import { buildQueue } from '../../lib/study/queue';
import { PrimerButton } from '../guides/PrimerButton';
import { QuizButton } from '../quiz/QuizButton';
import { openStudySession } from '../shell/navigation';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Panel } from '../ui/Panel';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { MasteryValue } from './MasteryValue';

interface ObjectivePanelProps {
    objective: Objective;
}

/** An objective's mastery and the ways to work on it. */
export function ObjectivePanel({ objective }: ObjectivePanelProps): ReactElement {
    const data = useStudyData();
    const scope = { objectiveId: objective.id };
    const { mastery, missedCount } = getObjectiveMastery(data, objective);
    const cards = getObjectiveCards(data.catalog, objective.id);
    const seenCount = cards.filter((card) => data.progress.cardStates.has(card.id)).length;
    const readyCount = buildQueue(data, scope).length;
    const details = [
        `${seenCount} of ${cards.length} cards seen`,
        `${getDueSeenCards(data, scope).length} due`,
        ...(missedCount > 0 ? [`${missedCount} missed last time`] : []),
    ];
    return (
        <Panel title="Mastery" trailing={<MasteryValue mastery={mastery} variant="display" />}>
            <ProgressBar ratio={mastery ?? 0} />
            <Text variant="caption" tone="neutral">
                {details.join(' · ')}
            </Text>
            {readyCount > 0 ? (
                <Button label={`Study ${formatCount(readyCount, 'card')}`} onPress={() => openStudySession(scope)} />
            ) : (
                <Banner tone="info" message={`Nothing is due here. ${getCaughtUpMessage(data, scope)}`} />
            )}
            <ButtonRow>
                <QuizButton scope={scope} />
                <PrimerButton objectiveId={objective.id} variant="outlined" label="Primer" />
            </ButtonRow>
        </Panel>
    );
}
