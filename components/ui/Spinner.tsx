import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';

/** The loading state, centered in the space it is given. */
export function Spinner(): ReactElement {
    return <ActivityIndicator aria-label="Loading" color={usePalette().foreground.accent} style={styles.spinner} />;
}

const styles = StyleSheet.create({
    spinner: { flexGrow: 1, padding: SPACE.xl },
});
