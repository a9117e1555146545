import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_MS } from '../../constants/motion';
import { SPACE } from '../../constants/theme';

interface DoubleTapGuardProps {
    children: ReactNode;
}

/**
 * Ignores touches for a moment after it mounts, so that the second tap of a double tap does not press
 * a button that has just replaced another. Change its `key` whenever the buttons change.
 */
export function DoubleTapGuard({ children }: DoubleTapGuardProps): ReactElement {
    const [isBlocking, setIsBlocking] = useState(true);
    useEffect(() => {
        const timeoutId = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_MS);
        return () => clearTimeout(timeoutId);
    }, []);
    return (
        <View style={styles.container}>
            {children}
            {isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { gap: SPACE.sm },
});
