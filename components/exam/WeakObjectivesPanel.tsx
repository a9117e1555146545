import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useToast } from '../../contexts/ToastContext';
import { useUserStore } from '../../contexts/UserStoreContext';
import { useCatalog } from '../../hooks/useContent';
import { useIsPro } from '../../hooks/useRecord';
import type { ExamAnswer } from '../../lib/exam/answers';
import { findWeakObjectives, selectWeakCardIds } from '../../lib/exam/weakObjectives';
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
    const objectives = findWeakObjectives({ catalog, isPro: useIsPro() }, answers);

    function studyObjectives(): void {
        const cardIds = selectWeakCardIds(readStudyData(store, catalog), objectives);
        if (cardIds.length > 0) {
            openStudySession({ cardIds });
        } else {
            showToast('Every card of these objectives is suspended. Open an objective to unsuspend some.');
        }
    }

    if (objectives.length === 0) {
        return null;
    }
    return (
        <Panel title="Where you lost the most points">
            <View style={layout.tightStack}>
                {objectives.map(({ id, title }) => (
                    <Text key={id}>{`${id} ${title}`}</Text>
                ))}
            </View>
            <Button label="Study weak objectives" onPress={studyObjectives} />
        </Panel>
    );
}
