import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useResource } from '../../hooks/useContent';
import { useHasPainted } from '../../hooks/useHasPainted';
import { swipeableCardResource } from './swipeableCardResource';

const ignoreGesture = (): void => undefined;

/** Mounts a hidden card for one render. Modules are evaluated at first use, which would otherwise be the Study tap. */
export function GestureWarmup(): ReactElement | null {
    const { SwipeableCard } = useResource(swipeableCardResource);
    return useHasPainted() ? null : (
        <View style={styles.hidden}>
            <SwipeableCard
                resetKey=""
                isRevealed={false}
                footer={null}
                onReveal={ignoreGesture}
                onGrade={ignoreGesture}
            >
                {null}
            </SwipeableCard>
        </View>
    );
}

const styles = StyleSheet.create({
    hidden: { display: 'none' },
});
