import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import type { Palette, Tone } from '../constants/theme';
import { usePalette } from '../contexts/PaletteContext';
import { memoizeByIdentity } from '../lib/util/memoize';

interface ColorStyles {
    text: Record<Tone | 'main', TextStyle>;
    tint: Record<Tone, ViewStyle>;
    /** The background and border of a plain box. */
    surface: ViewStyle;
    /** The background of a line or a track. */
    hairline: ViewStyle;
}

const getColorStyles = memoizeByIdentity(({ text, foreground, tint, surface, hairline }: Palette): ColorStyles => ({
    text: createStyles('color', { main: text, ...foreground }),
    tint: createStyles('backgroundColor', tint),
    ...StyleSheet.create({
        surface: { backgroundColor: surface, borderColor: hairline },
        hairline: { backgroundColor: hairline },
    }),
}));

/** The palette's most used colors as shared styles, which resolve faster than a new object in each render. */
export function useColorStyles(): ColorStyles {
    return getColorStyles(usePalette());
}

function createStyles<Name extends string>(
    property: 'color' | 'backgroundColor',
    colors: Record<Name, string>,
): Record<Name, Pick<TextStyle, typeof property>> {
    const entries = Object.entries(colors).map(([name, color]) => [name, { [property]: color }]);
    return StyleSheet.create(Object.fromEntries(entries));
}
