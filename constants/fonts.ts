import { Platform } from 'react-native';
import type { FontName } from '../lib/services';

export const FONT_FAMILY = {
    regular: getFontFamily('Inter_400Regular'),
    medium: getFontFamily('Inter_500Medium'),
    semibold: getFontFamily('Inter_600SemiBold'),
    monospace: Platform.select({ ios: 'Menlo', default: 'monospace' }),
} as const;

/** For a missing glyph, a phone uses its system font, but a browser would use a serif. */
function getFontFamily(fontName: FontName): string {
    return Platform.OS === 'web' ? `${fontName}, sans-serif` : fontName;
}
