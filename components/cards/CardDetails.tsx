import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useCatalog } from '../../hooks/useContent';
import { getObjective } from '../../lib/content/lookups';
import type { Card } from '../../lib/content/types';
import { createRange } from '../../lib/util/collections';
import { PrimerButton } from '../guides/PrimerButton';
import { ExplainedChoices } from '../question/ExplainedChoices';
import { QuestionPrompt } from '../question/QuestionPrompt';
import { Deferred } from '../ui/Deferred';
import { layout } from '../ui/layout';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { TitleBar } from '../ui/TitleBar';
import { CardBadges } from './CardBadges';
import { CardMenuButton } from './CardMenuButton';
import { CardProgress } from './CardProgress';
import { StarButton } from './StarButton';

interface CardDetailsProps {
    card: Card;
}

export function CardDetails({ card }: CardDetailsProps): ReactElement {
    const objective = getObjective(useCatalog(), card.objectiveId);
    const wrongIndexes = createRange(card.options.length).filter((index) => index !== card.correctIndex);
    const actions = (
        <View style={styles.actions}>
            <StarButton cardId={card.id} />
            <CardMenuButton cardId={card.id} />
        </View>
    );
    return (
        <Screen header={<TitleBar title="Card details" trailing={actions} />}>
            <View style={layout.wrappingRow}>
                <Text variant="caption" tone="neutral" style={[layout.grow, layout.shrink]}>
                    {`${objective.id} · ${objective.title}`}
                </Text>
                <CardBadges cardId={card.id} />
            </View>
            <QuestionPrompt question={card} headingLevel={2} />
            <ExplainedChoices question={card} optionOrder={[card.correctIndex, ...wrongIndexes]} />
            {card.source !== undefined && <Text variant="caption" tone="neutral">{`Source: ${card.source}`}</Text>}
            <Deferred>
                <PrimerButton objectiveId={card.objectiveId} label="Read the primer" variant="outlined" />
                <CardProgress cardId={card.id} />
            </Deferred>
        </Screen>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', marginRight: -SPACE.md },
});
