import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColorStyles } from '../../hooks/useColorStyles';
import { useResource } from '../../hooks/useContent';
import { useHasPainted } from '../../hooks/useHasPainted';
import { cardSurfaceStyles, type CardSurfaceProps } from './cardSurface';
import { swipeableCardResource } from './swipeableCardResource';

/** Draws a session's first card at once, and adds its gestures in a background render while the user reads. */
export function StudyCard(props: CardSurfaceProps): ReactElement {
    return useHasPainted() ? <LazySwipeableCard {...props} /> : <StaticCard {...props} />;
}

function LazySwipeableCard(props: CardSurfaceProps): ReactElement {
    const { SwipeableCard } = useResource(swipeableCardResource);
    return <SwipeableCard {...props} />;
}

function StaticCard({ footer, children }: CardSurfaceProps): ReactElement {
    const { surface } = useColorStyles();
    return (
        <View style={[cardSurfaceStyles.card, surface]}>
            <View style={cardSurfaceStyles.content}>{children}</View>
            {footer}
        </View>
    );
}
