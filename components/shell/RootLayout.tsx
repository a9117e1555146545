import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { usePalette } from '../../contexts/PaletteContext';
import { useSetting } from '../../hooks/useRecord';
import { SyncProvider } from '../sync/SyncProvider';
import { BackgroundTasks } from './BackgroundTasks';

/** The iOS back swipe would collide with swiping a card, and would end a session by accident. */
const SESSION_OPTIONS = { gestureEnabled: false };

export function RootLayout(): ReactElement {
    const palette = usePalette();
    const isOnboarded = useSetting('onboarded');
    const navigationTheme = useMemo(() => {
        const base = palette.scheme === 'dark' ? DarkTheme : DefaultTheme;
        return { ...base, colors: { ...base.colors, background: palette.page } };
    }, [palette]);
    return (
        <ThemeProvider value={navigationTheme}>
            <SyncProvider>
                <Stack screenOptions={{ headerShown: false }}>
                    <Stack.Protected guard={isOnboarded}>
                        <Stack.Screen name="(main)" />
                        <Stack.Screen name="study" options={SESSION_OPTIONS} />
                        <Stack.Screen name="quiz" options={SESSION_OPTIONS} />
                        <Stack.Screen name="exam/[id]" options={SESSION_OPTIONS} />
                        <Stack.Screen name="exercise/[id]" options={SESSION_OPTIONS} />
                        <Stack.Screen name="card/[id]" />
                        <Stack.Screen name="primer/[id]" />
                        <Stack.Screen name="paywall" />
                    </Stack.Protected>
                    <Stack.Protected guard={!isOnboarded}>
                        <Stack.Screen name="onboarding" />
                    </Stack.Protected>
                </Stack>
                <BackgroundTasks />
            </SyncProvider>
        </ThemeProvider>
    );
}
