import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { loadAsync, type FontSource } from 'expo-font';
import type { FontName } from '../../lib/services';

const FONT_SOURCES: Record<FontName, FontSource> = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold };

export function loadNativeFonts(): Promise<void> {
    return loadAsync(FONT_SOURCES);
}
