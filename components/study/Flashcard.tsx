import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_STATE_LABELS } from '../../constants/labels';
import { SPACE } from '../../constants/theme';
import { useCatalog } from '../../hooks/useContent';
import { getObjective } from '../../lib/content/lookups';
import type { Card } from '../../lib/content/types';
import type { CardStateName } from '../../lib/scheduling/scheduler';
import { AcronymList } from '../question/AcronymList';
import { QuestionPrompt } from '../question/QuestionPrompt';
import { Badge } from '../ui/Badge';
import { Divider } from '../ui/Divider';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

interface FlashcardProps {
    card: Card;
    stateName: CardStateName;
    isRevealed: boolean;
}

/** The text of a card. The objective's title can give the answer away, so it waits for the reveal too. */
export function Flashcard({ card, stateName, isRevealed }: FlashcardProps): ReactElement {
    const objective = getObjective(useCatalog(), card.objectiveId);
    return (
        <>
            <View style={layout.row}>
                {/* One line, so that the prompt does not move on reveal. */}
                <Text variant="caption" tone="neutral" numberOfLines={1} style={layout.fill}>
                    {isRevealed ? `${objective.id} · ${objective.title}` : objective.id}
                </Text>
                <Badge {...CARD_STATE_LABELS[stateName]} />
            </View>
            <QuestionPrompt question={card} exhibitStyle={styles.exhibit} />
            {isRevealed && (
                <>
                    <Divider />
                    <Text variant="title" tone="accent" testID="answer">
                        {card.answer}
                    </Text>
                    <Text variant="reading">{card.explanation}</Text>
                    <AcronymList glossaryIndexes={card.glossaryIndexes} />
                </>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    // Reaches into the card's padding, which leaves room for longer lines.
    exhibit: { marginHorizontal: -SPACE.sm },
});
