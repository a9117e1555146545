import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement, ReactNode } from 'react';
import { AppProviders } from './components/shell/AppProviders';
import { createStoreLoader } from './lib/journal/storeLoader';
import type { Services } from './lib/services';
import { routeContext } from './routes';

/** Registers the app with `services`. `overlay` is drawn above every screen, inside the providers. */
export function startApp(services: Services, overlay?: ReactNode): void {
    void preventAutoHideAsync();
    // After a failure, text is drawn in the system font.
    const fontsSettled = services.loadFonts().catch(() => undefined);
    const storeLoader = createStoreLoader(services);

    function App(): ReactElement {
        return (
            <AppProviders services={services} storeLoader={storeLoader} fontsSettled={fontsSettled}>
                <ExpoRoot context={routeContext} />
                {overlay}
            </AppProviders>
        );
    }

    registerRootComponent(App);
}
