import { useMemo } from 'react';
import { useUserStore } from '../contexts/UserStoreContext';
import { buildReviewHistory, type PastReview } from '../lib/cardHistory/reviewHistory';
import { createLazyResource } from '../lib/util/lazyResource';
import { useFocusedStore } from './useFocusedStore';
import { useResourceStatus, type ResourceStatus } from './useResourceStatus';

/** A card's reviews, oldest first. They are read again whenever the card's state changes. */
export function useReviewHistory(cardId: string): ResourceStatus<PastReview[]> {
    const store = useUserStore();
    const cardState = useFocusedStore(store.subscribe, () => store.getProgress().cardStates.get(cardId));
    const resource = useMemo(
        () =>
            createLazyResource(async () =>
                cardState
                    ? buildReviewHistory(await store.readEntries(), cardId, store.getProgress().undoneLogIds)
                    : [],
            ),
        [cardId, cardState, store],
    );
    return useResourceStatus(resource);
}
