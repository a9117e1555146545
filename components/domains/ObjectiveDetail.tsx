import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useBank } from '../../hooks/useContent';
import { getObjective } from '../../lib/content/lookups';
import { formatCount } from '../../lib/format/numbers';
import { CardList } from '../cards/CardList';
import { ObjectiveExercises } from '../exam/ObjectiveExercises';
import { Deferred } from '../ui/Deferred';
import { layout } from '../ui/layout';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { TitleBar } from '../ui/TitleBar';
import { ObjectivePanel } from './ObjectivePanel';

interface ObjectiveDetailProps {
    objectiveId: string;
}

export function ObjectiveDetail({ objectiveId }: ObjectiveDetailProps): ReactElement {
    const bank = useBank();
    const objective = getObjective(bank, objectiveId);
    const cards = useMemo(() => bank.cards.filter((card) => card.objectiveId === objectiveId), [bank, objectiveId]);
    // The rows follow the first paint, so that the screen opens sooner.
    const listedCards = useDeferredValue(cards, []);
    const listHeader = (
        <View style={layout.stack}>
            <ObjectivePanel objective={objective} />
            <Deferred>
                <ObjectiveExercises objectiveId={objectiveId} />
                <Text variant="tag" tone="neutral" headingLevel={2} style={styles.listHeading}>
                    {formatCount(cards.length, 'card')}
                </Text>
            </Deferred>
        </View>
    );
    return (
        <Screen scrolls={false} header={<TitleBar title={`${objective.id} ${objective.title}`} />}>
            <CardList cards={listedCards} header={listHeader} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    listHeading: { marginTop: SPACE.xs, paddingHorizontal: SPACE.xs },
});
