import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useToast } from '../../contexts/ToastContext';
import { useUserStore } from '../../contexts/UserStoreContext';
import { useCatalog } from '../../hooks/useContent';
import { useIsPro } from '../../hooks/useRecord';
import type { ExamAnswer } from '../../lib/exam/answers';
import { findWeakObjectives, selectWeakCardIds } from '../../lib/exam/weakObjectives';
import { formatPercent } from '../../lib/format/numbers';
import { readStudyData } from '../../lib/study/studyData';
import { openStudySession } from '../shell/navigation';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

interface WeakObjectivesPanelProps {
    answers: readonly ExamAnswer[];
}

/** The objectives that cost the most points, and a study session on them. */
export function WeakObjectivesPanel({ answers }: WeakObjectivesPanelProps): ReactElement | null {
    const store = useUserStore();
    const catalog = useCatalog();
    const showToast = useToast();
    const scores = findWeakObjectives({ catalog, isPro: useIsPro() }, answers);

    function studyObjectives(): void {
        const objectives = scores.map((score) => score.objective);
        const cardIds = selectWeakCardIds(readStudyData(store, catalog), objectives);
        if (cardIds.length > 0) {
            openStudySession({ cardIds });
        } else {
            showToast('Every card of these objectives is suspended. Open an objective to unsuspend some.');
        }
    }

    if (scores.length === 0) {
        return null;
    }
    return (
        <Panel title="Where you lost the most points">
            <View style={layout.tightStack}>
                {scores.map(({ objective, ratio }) => (
                    <View key={objective.id} accessible style={layout.spreadRow}>
                        <Text style={layout.shrink}>{`${objective.id} ${objective.title}`}</Text>
                        <Text tone="neutral">{formatPercent(ratio)}</Text>
                    </View>
                ))}
            </View>
            <Button label="Study weak objectives" onPress={studyObjectives} />
        </Panel>
    );
}
