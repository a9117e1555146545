import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { CORNER, SPACE } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { clamp } from '../../lib/util/math';
import { Text } from '../ui/Text';

const MIN_FONT_SIZE = 10;
const MAX_FONT_SIZE = 14;

/** A monospace character's width, as a share of the font size. */
const CHARACTER_WIDTH_RATIO = 0.605;

/** The gutters, padding and borders beside an exhibit on a flashcard, where it is narrowest. */
const HORIZONTAL_INSET = 68;

interface ExhibitProps {
    text: string;
    style?: ViewStyle;
}

/** Log lines, rules or output, sized so that the longest line fits. Sideways scrolling would collide with swipes. */
export function Exhibit({ text, style }: ExhibitProps): ReactElement {
    const palette = usePalette();
    const availableWidth = useWindowDimensions().width - HORIZONTAL_INSET;
    const columnCount = Math.max(...text.split('\n').map((line) => line.length));
    const fontSize = clamp(availableWidth / (columnCount * CHARACTER_WIDTH_RATIO), MIN_FONT_SIZE, MAX_FONT_SIZE);
    const colors = { backgroundColor: palette.tint.neutral, borderColor: palette.hairline };
    return (
        <View role="group" aria-label="Exhibit" style={[styles.frame, colors, style]}>
            <Text variant="code" style={{ fontSize, lineHeight: 1.5 * fontSize }}>
                {text}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { padding: SPACE.sm, borderWidth: 1, borderRadius: CORNER.control },
});
