import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CORNER, SPACE } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { Text } from '../ui/Text';

interface ExhibitProps {
    text: string;
}

/** Log lines, rules or command output. Long lines scroll sideways, because wrapping would break their columns. */
export function Exhibit({ text }: ExhibitProps): ReactElement {
    const palette = usePalette();
    return (
        <ScrollView
            horizontal
            persistentScrollbar
            tabIndex={0}
            role="group"
            aria-label="Exhibit"
            style={[styles.frame, { backgroundColor: palette.tint.neutral, borderColor: palette.hairline }]}
        >
            <Text variant="code" style={styles.text}>
                {text}
            </Text>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    frame: { flexGrow: 0, flexShrink: 0, borderWidth: 1, borderRadius: CORNER.control },
    text: { padding: SPACE.sm },
});
