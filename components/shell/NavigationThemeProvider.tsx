import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { useDeferredValue, useMemo, type ReactElement, type ReactNode } from 'react';
import { usePalette } from '../../contexts/PaletteContext';

interface NavigationThemeProviderProps {
    children: ReactNode;
}

/** Colors the area behind the screens. It is deferred, because a change re-renders every navigator. */
export function NavigationThemeProvider({ children }: NavigationThemeProviderProps): ReactElement {
    const palette = useDeferredValue(usePalette());
    const navigationTheme = useMemo(() => {
        const base = palette.scheme === 'dark' ? DarkTheme : DefaultTheme;
        return { ...base, colors: { ...base.colors, background: palette.page } };
    }, [palette]);
    return <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>;
}
