import type { Catalog } from '../content/types';
import { type Progress } from '../journal/progress';
import type { UserStore } from '../journal/userStore';
import { ENTITLEMENT_RECORD } from '../purchase/entitlement';
import { getStudyTime, type StudyTime } from '../scheduling/studyDay';
import { SETTINGS_RECORD, type Settings } from '../settings/settings';

/** The input of every queue, count and statistic. */
export interface StudyData {
    catalog: Catalog;
    progress: Progress;
    settings: Settings;
    isPro: boolean;
    time: StudyTime;
}

/** Narrows a session to one objective or to chosen cards. The empty scope is the whole bank. */
export interface StudyScope {
    objectiveId?: string;
    cardIds?: readonly string[];
}

export function readStudyData(store: UserStore, catalog: Catalog): StudyData {
    return {
        catalog,
        progress: store.getProgress(),
        settings: store.getRecord(SETTINGS_RECORD),
        isPro: store.getRecord(ENTITLEMENT_RECORD)?.pro ?? false,
        time: getStudyTime(store.clock),
    };
}
