import type { ReactElement, Ref } from 'react';
import type { FlatList } from 'react-native';
import type { Card } from '../../lib/content/types';
import { PanelList } from '../ui/PanelList';
import { CardRow } from './CardRow';

const INITIAL_ROW_COUNT = 5;

interface CardListProps {
    cards: readonly Card[];
    showsAnswers?: boolean;
    /** Scrolls with the rows. */
    header?: ReactElement;
    ref?: Ref<FlatList>;
}

/** A virtualized list of CardRows, for a Screen with `scrolls={false}`. */
export function CardList({ cards, showsAnswers, header, ref }: CardListProps): ReactElement {
    return (
        <PanelList
            ref={ref}
            data={cards}
            renderItem={({ item }) => <CardRow card={item} showsAnswer={showsAnswers} />}
            ListHeaderComponent={header}
            initialNumToRender={INITIAL_ROW_COUNT}
        />
    );
}
