import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext } from '../../contexts/ServicesContext';
import { UserStoreContext } from '../../contexts/UserStoreContext';
import type { StoreLoader } from '../../lib/journal/storeLoader';
import type { Services } from '../../lib/services';
import { ToastProvider } from '../ui/ToastProvider';
import { PaletteProvider } from './PaletteProvider';
import { Preloader } from './Preloader';
import { StoreStatusScreen } from './StoreStatusScreen';

interface AppProvidersProps {
    services: Services;
    storeLoader: StoreLoader;
    fontsSettled: Promise<void>;
    children: ReactNode;
}

/** Draws `children` once the fonts and the user's data have loaded, and otherwise says why it cannot. */
export function AppProviders({ services, storeLoader, fontsSettled, children }: AppProvidersProps): ReactElement {
    const status = useSyncExternalStore(storeLoader.subscribe, storeLoader.getState);
    const [areFontsSettled, setAreFontsSettled] = useState(false);
    const isLoading = status.name === 'loading' || !areFontsSettled;
    const store = status.name === 'ready' ? status.store : null;

    useEffect(() => void fontsSettled.then(() => setAreFontsSettled(true)), [fontsSettled]);

    useEffect(() => {
        if (!isLoading) {
            hideSplashScreen();
        }
    }, [isLoading]);

    return (
        <ServicesContext value={services}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <PaletteProvider store={store}>
                    {store && !isLoading ? (
                        <UserStoreContext value={store}>
                            <ToastProvider>{children}</ToastProvider>
                            <Preloader storeLoader={storeLoader} />
                        </UserStoreContext>
                    ) : (
                        <StoreStatusScreen status={status} storeLoader={storeLoader} />
                    )}
                </PaletteProvider>
            </SafeAreaProvider>
        </ServicesContext>
    );
}
