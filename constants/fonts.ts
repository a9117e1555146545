import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Platform } from 'react-native';

export const FONT_ASSETS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold };

export const FONT_FAMILY = {
    regular: 'Inter_400Regular',
    medium: 'Inter_500Medium',
    semibold: 'Inter_600SemiBold',
    monospace: Platform.select({ ios: 'Menlo', default: 'monospace' }),
} as const;
