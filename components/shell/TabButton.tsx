import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER, SPACE } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { TabLink } from './tabLinks';

interface TabButtonProps {
    link: TabLink;
    isSelected: boolean;
    placement: 'bar' | 'sidebar';
    onSelect(link: TabLink): void;
}

export const TabButton = memo(function TabButton({
    link,
    isSelected,
    placement,
    onSelect,
}: TabButtonProps): ReactElement {
    const palette = usePalette();
    const tone = isSelected ? 'accent' : 'neutral';
    const isHighlighted = isSelected && placement === 'sidebar';
    return (
        <Touchable
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(link)}
            style={[styles[placement], isHighlighted && { backgroundColor: palette.tint.accent }]}
        >
            <Icon glyph={link.icon} tone={tone} />
            {placement === 'bar' ? (
                // Five labels share the width, so they scale only a little, as in the system's tab bar.
                <Text
                    variant={isSelected ? 'tag' : 'caption'}
                    tone={tone}
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.1}
                >
                    {link.label}
                </Text>
            ) : (
                <Text variant="label" tone={isSelected ? 'accent' : undefined}>
                    {link.label}
                </Text>
            )}
        </Touchable>
    );
});

const styles = StyleSheet.create({
    bar: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 10 },
    sidebar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.md,
        paddingHorizontal: SPACE.md,
        borderRadius: CORNER.control,
    },
});
