import type { ViewStyle } from 'react-native';
import type { Tone } from '../constants/theme';
import { usePalette } from '../contexts/PaletteContext';
import { useColorStyles } from './useColorStyles';

/** The background and border of a bordered box: tinted with a tone, plain without one. */
export function useSurfaceColors(tone: Tone | undefined): ViewStyle {
    const palette = usePalette();
    const { surface } = useColorStyles();
    return tone ? { backgroundColor: palette.tint[tone], borderColor: palette.foreground[tone] } : surface;
}
