import { useEffect, useState, type ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import type { StoreLoader } from '../../lib/journal/storeLoader';
import { chartKitResource } from '../charts/chartKitResource';
import { GestureWarmup } from '../study/GestureWarmup';
import { swipeableCardResource } from '../study/swipeableCardResource';

/** Long enough for the first screen to be painted. */
const PRELOAD_DELAY_MS = 100;

interface PreloaderProps {
    storeLoader: StoreLoader;
}

/** Loads what start-up skipped, so that the first taps do not wait for it. */
export function Preloader({ storeLoader }: PreloaderProps): ReactElement | null {
    const { bank } = useServices().content;
    const [areGesturesLoaded, setAreGesturesLoaded] = useState(false);
    useEffect(() => {
        const timeoutId = setTimeout(async () => {
            // After a failure here, the screen that needs a resource loads it again and reports the error.
            await Promise.all(
                [bank, swipeableCardResource, chartKitResource].map(({ load, clearFailure }) =>
                    load().catch(clearFailure),
                ),
            );
            setAreGesturesLoaded(swipeableCardResource.getValue() !== undefined);
            await storeLoader.preloadHistory();
        }, PRELOAD_DELAY_MS);
        return () => clearTimeout(timeoutId);
    }, [bank, storeLoader]);
    return areGesturesLoaded ? <GestureWarmup /> : null;
}
