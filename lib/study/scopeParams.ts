import type { StudyScope } from './studyData';

/** The most cards that one link can select. */
export const MAX_SELECTED_CARDS = 100;

/** A StudyScope as the query parameters of the study and quiz routes. */
export type ScopeParams = { objective?: string; cards?: string };

export function encodeScope({ objectiveId, cardIds }: StudyScope): ScopeParams {
    if (cardIds) {
        return { cards: cardIds.slice(0, MAX_SELECTED_CARDS).join(',') };
    }
    return objectiveId ? { objective: objectiveId } : {};
}

/** `toString` also covers a repeated parameter, which the router delivers as an array. */
export function decodeScope({ objective, cards }: ScopeParams): StudyScope {
    return { objectiveId: objective?.toString(), cardIds: cards?.toString().split(',', MAX_SELECTED_CARDS) };
}
