import { useFocusEffect } from 'expo-router';
import { startTransition, useCallback, useMemo, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useUserStore } from '../contexts/UserStoreContext';
import type { Progress } from '../lib/journal/progress';
import type { StudyTime } from '../lib/scheduling/studyDay';
import { createStudyTimeSource } from '../lib/scheduling/studyTimeSource';
import { SETTINGS_RECORD } from '../lib/settings/settings';
import type { StudyData } from '../lib/study/studyData';
import { memoizeByIdentity } from '../lib/util/memoize';
import { useCatalog } from './useContent';
import { useFocusedStore } from './useFocusedStore';
import { useIsPro } from './useRecord';

const getStudyTimeSource = memoizeByIdentity(createStudyTimeSource);

export function useProgress(): Progress {
    const store = useUserStore();
    return useFocusedStore(store.subscribe, store.getProgress);
}

/** The current time, refreshed every few seconds and on return from the background. */
export function useStudyTime(): StudyTime {
    const timeSource = getStudyTimeSource(useServices().clock);
    const [time, setTime] = useState(timeSource.getState);
    useFocusEffect(
        useCallback(() => {
            // A transition, so that the passing of time never delays a tap.
            const refreshTime = (): void => startTransition(() => setTime(timeSource.getState()));
            refreshTime();
            return timeSource.subscribe(refreshTime);
        }, [timeSource]),
    );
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
