import { useState } from 'react';
import type { StudyData } from '../lib/study/studyData';

/** `data` with an identity that ignores the time of day, so that a clock tick does not restart a simulation. */
export function useDailyStudyData(data: StudyData): StudyData {
    const [retained, setRetained] = useState(data);
    const isCurrent =
        retained.progress === data.progress &&
        retained.settings === data.settings &&
        retained.isPro === data.isPro &&
        retained.time.today === data.time.today;
    if (!isCurrent) {
        setRetained(data);
    }
    return isCurrent ? retained : data;
}
