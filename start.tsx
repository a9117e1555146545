import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { loadAsync as loadFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement, ReactNode } from 'react';
import { AppProviders } from './components/shell/AppProviders';
import { FONT_ASSETS } from './constants/fonts';
import { createStoreLoader } from './lib/journal/storeLoader';
import type { Services } from './lib/services';
import { routeContext } from './routes';

/** Registers the app with `services`. `overlay` is drawn above every screen, inside the providers. */
export function startApp(services: Services, overlay?: ReactNode): void {
    void preventAutoHideAsync();
    // Started here so that it overlaps the loading of the router. AppProviders awaits it and handles a failure.
    loadFonts(FONT_ASSETS).catch(() => undefined);
    const storeLoader = createStoreLoader(services);

    function App(): ReactElement {
        return (
            <AppProviders services={services} storeLoader={storeLoader}>
                <ExpoRoot context={routeContext} />
                {overlay}
            </AppProviders>
        );
    }

    registerRootComponent(App);
}
