import { findById } from '../content/lookups';
import type { CardSummary } from '../content/types';
import { isCardSuspended, type Progress } from '../journal/progress';
import { getUnlockedCards, isObjectiveUnlocked } from '../purchase/locks';
import type { CardState } from '../scheduling/scheduler';
import { getNewCardOrder } from './newCardOrder';
import type { StudyData, StudyScope } from './studyData';

export interface SeenCard {
    card: CardSummary;
    cardState: CardState;
}

/** The part of StudyData that decides which cards are active: unlocked and not suspended. */
type CardData = Pick<StudyData, 'catalog' | 'progress' | 'isPro'>;

/** Caches `compute` until a card changes, so that the screens and sessions share one scan of the bank. */
function memoizeByCardData<Result>(compute: (data: CardData) => Result): (data: CardData) => Result {
    const cache = new WeakMap<Progress['cardStates'], { data: CardData; result: Result }>();
    return (data) => {
        const cached = cache.get(data.progress.cardStates);
        if (cached && haveSameActiveCards(cached.data, data)) {
            return cached.result;
        }
        const result = compute(data);
        cache.set(data.progress.cardStates, { data, result });
        return result;
    };
}

function haveSameActiveCards(left: CardData, right: CardData): boolean {
    return (
        left.catalog === right.catalog &&
        left.isPro === right.isPro &&
        left.progress.suspensions === right.progress.suspensions
    );
}

const getAllActiveCards = memoizeByCardData(({ catalog, progress, isPro }) =>
    getUnlockedCards(catalog, isPro).filter((card) => !isCardSuspended(progress, card.id)),
);

const getAllSeenCards = memoizeByCardData((data) =>
    getAllActiveCards(data)
        .map((card) => ({ card, cardState: data.progress.cardStates.get(card.id) }))
        .filter((entry): entry is SeenCard => entry.cardState !== undefined),
);

const getAllUnseenCards = memoizeByCardData((data) => {
    const unseenCards = new Set(getAllActiveCards(data).filter((card) => !data.progress.cardStates.has(card.id)));
    return getNewCardOrder(data.catalog).filter((card) => unseenCards.has(card));
});

export function isCardActive({ catalog, progress, isPro }: CardData, cardId: string): boolean {
    const card = findById(catalog.cards, cardId);
    return !!card && isObjectiveUnlocked(catalog, card.objectiveId, isPro) && !isCardSuspended(progress, cardId);
}

/** The active cards of `scope`, in syllabus order. */
export function getActiveCards(data: CardData, scope?: StudyScope): readonly CardSummary[] {
    return filterByScope(getAllActiveCards(data), scope, (card) => card);
}

/** Active cards that have been reviewed, with their states. */
export function getSeenCards(data: CardData, scope?: StudyScope): readonly SeenCard[] {
    return filterByScope(getAllSeenCards(data), scope, ({ card }) => card);
}

/** The seen cards that are due now, in syllabus order. */
export function getDueSeenCards(data: StudyData, scope?: StudyScope): SeenCard[] {
    return getSeenCards(data, scope).filter(({ cardState }) => cardState.due <= data.time.now);
}

/** Active cards that have never been reviewed, in the order they are introduced. */
export function getUnseenCards(data: CardData, scope?: StudyScope): readonly CardSummary[] {
    return filterByScope(getAllUnseenCards(data), scope, (card) => card);
}

function filterByScope<Item>(
    items: readonly Item[],
    { objectiveId, cardIds }: StudyScope = {},
    getCard: (item: Item) => CardSummary,
): readonly Item[] {
    const selectedIds = cardIds && new Set(cardIds);
    const objectiveItems =
        objectiveId === undefined ? items : items.filter((item) => getCard(item).objectiveId === objectiveId);
    return selectedIds ? objectiveItems.filter((item) => selectedIds.has(getCard(item).id)) : objectiveItems;
}
