import type { CardSummary, Catalog } from '../content/types';
import { isCardSuspended, type Progress } from '../journal/progress';
import type { UserStore } from '../journal/userStore';
import { ENTITLEMENT_RECORD } from '../purchase/entitlement';
import { getUnlockedCards } from '../purchase/locks';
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

/** The cards of `scope` that are unlocked and not suspended, in syllabus order. Every queue starts from these. */
export function getActiveCards(data: StudyData, scope: StudyScope = {}): CardSummary[] {
    const selectedIds = scope.cardIds && new Set(scope.cardIds);
    return getUnlockedCards(data.catalog, data.isPro).filter(
        (card) =>
            (scope.objectiveId === undefined || card.objectiveId === scope.objectiveId) &&
            (selectedIds === undefined || selectedIds.has(card.id)) &&
            !isCardSuspended(data.progress, card.id),
    );
}
