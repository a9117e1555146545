import { Stack } from 'expo-router';
import { type ReactElement } from 'react';
import { useSetting } from '../../hooks/useRecord';
import { SyncProvider } from '../sync/SyncProvider';
import { BackgroundTasks } from './BackgroundTasks';
import { NavigationThemeProvider } from './NavigationThemeProvider';

/** The iOS back swipe would collide with swiping a card, and would end a session by accident. */
const SESSION_OPTIONS = { gestureEnabled: false };

export function RootLayout(): ReactElement {
    const isOnboarded = useSetting('onboarded');
    return (
        <NavigationThemeProvider>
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
        </NavigationThemeProvider>
    );
}
