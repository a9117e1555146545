import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import type { StoreLoader } from '../../lib/journal/storeLoader';
import { chartKitResource } from '../charts/chartKitResource';
import { swipeableCardResource } from '../study/swipeableCardResource';

/** Long enough for the first screen to be painted. */
const PRELOAD_DELAY_MS = 100;

interface PreloaderProps {
    storeLoader: StoreLoader;
}

/** Loads what start-up skipped, so that the first taps do not wait for it. */
export function Preloader({ storeLoader }: PreloaderProps): null {
    const { bank } = useServices().content;
    useEffect(() => {
        const timeoutId = setTimeout(async () => {
            // After a failure here, the screen that needs a resource loads it again and reports the error.
            await Promise.all(
                [bank, swipeableCardResource, chartKitResource].map(({ load, clearFailure }) =>
                    load().catch(clearFailure),
                ),
            );
            await storeLoader.preloadHistory();
        }, PRELOAD_DELAY_MS);
        return () => clearTimeout(timeoutId);
    }, [bank, storeLoader]);
    return null;
}
