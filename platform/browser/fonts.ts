import type { FontName } from '../../lib/services';

/** Loads Inter's Latin subsets, which are a fourteenth of the size of the full fonts. */
export async function loadBrowserFonts(): Promise<void> {
    const fontUrls: Record<FontName, string> = {
        Inter_400Regular: require('@fontsource/inter/files/inter-latin-400-normal.woff2'),
        Inter_500Medium: require('@fontsource/inter/files/inter-latin-500-normal.woff2'),
        Inter_600SemiBold: require('@fontsource/inter/files/inter-latin-600-normal.woff2'),
    };
    const fontFaces = Object.entries(fontUrls).map(([name, url]) => new FontFace(name, `url("${url}")`));
    fontFaces.forEach((fontFace) => document.fonts.add(fontFace));
    await Promise.all(fontFaces.map((fontFace) => fontFace.load()));
}
