import { startTransition, useMemo, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useUserStore } from '../contexts/UserStoreContext';
import type { Progress } from '../lib/journal/progress';
import { getStudyTime, type StudyTime } from '../lib/scheduling/studyDay';
import { SETTINGS_RECORD } from '../lib/settings/settings';
import type { StudyData } from '../lib/study/studyData';
import { SECOND_MS } from '../lib/util/time';
import { useClockTicks } from './useClockTicks';
import { useCatalog } from './useContent';
import { useFocusedStore } from './useFocusedStore';
import { useIsPro } from './useRecord';

const TIME_CHECK_INTERVAL_MS = 10 * SECOND_MS;
const MAX_TIME_AGE_MS = 9 * SECOND_MS;

export function useProgress(): Progress {
    const store = useUserStore();
    return useFocusedStore(store.subscribe, store.getProgress);
}

/** The current time, refreshed every few seconds and on return from the background. */
export function useStudyTime(): StudyTime {
    const { clock } = useServices();
    const [time, setTime] = useState(() => getStudyTime(clock));
    useClockTicks(TIME_CHECK_INTERVAL_MS, () => {
        if (Math.abs(clock.now() - time.now) > MAX_TIME_AGE_MS) {
            // A transition, so that the passing of time never delays a tap.
            startTransition(() => setTime(getStudyTime(clock)));
        }
    });
    return time;
}

export function useStudyData(): StudyData {
    const store = useUserStore();
    const catalog = useCatalog();
    const progress = useProgress();
    const settings = useFocusedStore(store.subscribe, () => store.getRecord(SETTINGS_RECORD));
    const isPro = useIsPro();
    const time = useStudyTime();
    return useMemo(() => ({ catalog, progress, settings, isPro, time }), [catalog, progress, settings, isPro, time]);
}
