import { useMemo } from 'react';
import { useUserStore } from '../contexts/UserStoreContext';
import { buildReviewHistory, type PastReview } from '../lib/cardHistory/reviewHistory';
import { createLazyResource } from '../lib/util/lazyResource';
import { useResourceStatus, type ResourceStatus } from './useResourceStatus';
import { useProgress } from './useStudyData';

/** A card's reviews, oldest first. They are read again whenever progress changes. */
export function useReviewHistory(cardId: string): ResourceStatus<PastReview[]> {
    const store = useUserStore();
    const progress = useProgress();
    const resource = useMemo(
        () =>
            createLazyResource(async () =>
                buildReviewHistory(await store.readEntries(), cardId, progress.undoneLogIds),
            ),
        [cardId, progress, store],
    );
    return useResourceStatus(resource);
}
