import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACE } from '../../constants/theme';
import type { Card } from '../../lib/content/types';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CardBadges } from './CardBadges';

interface CardRowProps {
    card: Card;
    /** For search results, where the match is often the answer. */
    showsAnswer?: boolean;
    onOpenMenu(card: Card): void;
}

/** One card on a panel of its own. CardList spaces and virtualizes these rows. */
export const CardRow = memo(function CardRow({ card, showsAnswer = false, onOpenMenu }: CardRowProps): ReactElement {
    function openDetails(): void {
        Keyboard.dismiss();
        router.navigate(`/card/${card.id}`);
    }

    function openMenu(): void {
        Keyboard.dismiss();
        onOpenMenu(card);
    }

    function handleLongPress(): void {
        void impactAsync(ImpactFeedbackStyle.Light);
        openMenu();
    }

    return (
        <Panel flush testID="card-row">
            <Touchable onPress={openDetails} onLongPress={handleLongPress} style={styles.body}>
                <Text numberOfLines={3} style={styles.prompt}>
                    {card.prompt}
                </Text>
                {showsAnswer && (
                    <Text variant="action" tone="accent">
                        {card.answer}
                    </Text>
                )}
                <View style={layout.wrappingRow}>
                    <Text variant="caption" tone="neutral">
                        {card.objectiveId}
                    </Text>
                    <CardBadges cardId={card.id} />
                </View>
            </Touchable>
            <IconButton
                icon={EllipsisVertical}
                tone="neutral"
                label="Card options"
                onPress={openMenu}
                style={styles.menuButton}
            />
        </Panel>
    );
});

const styles = StyleSheet.create({
    // The negative outline offsets keep the focus ring inside the panel, which clips its children.
    body: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, outlineOffset: -SPACE.xs },
    menuButton: { position: 'absolute', top: 0, right: 0, outlineOffset: -SPACE.xs },
    prompt: { marginRight: MIN_TOUCH_SIZE - SPACE.lg },
});
