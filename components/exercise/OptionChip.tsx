import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER, SPACE } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { useSurfaceColors } from '../../hooks/useSurfaceColors';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface OptionChipProps {
    text: string;
    isSelected: boolean;
    onPress(): void;
}

/** A short option of a blank. Chips share a line when they fit. */
export function OptionChip({ text, isSelected, onPress }: OptionChipProps): ReactElement {
    const palette = usePalette();
    const colors = useSurfaceColors(isSelected ? 'accent' : undefined);
    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.chip, colors, !isSelected && { backgroundColor: palette.tint.neutral }]}
        >
            <Text variant="label" centered>
                {text}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    chip: {
        flexGrow: 1,
        maxWidth: '100%',
        justifyContent: 'center',
        paddingHorizontal: SPACE.md,
        paddingVertical: SPACE.sm,
        borderWidth: 1,
        borderRadius: CORNER.control,
    },
});
