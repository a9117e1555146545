import type { ReactElement, Ref } from 'react';
import { FlatList, Keyboard, StyleSheet, type FlatListProps } from 'react-native';
import { SPACE } from '../../constants/theme';

/** The visible screen plus half of one above and below. A change of `data` re-renders this whole window. */
const WINDOW_SIZE_SCREENS = 2;

interface PanelListProps<Item> extends FlatListProps<Item> {
    ref?: Ref<FlatList>;
}

/** A long, virtualized list of panels, for a Screen with `scrolls={false}`. */
export function PanelList<Item>(props: PanelListProps<Item>): ReactElement {
    return (
        <FlatList
            windowSize={WINDOW_SIZE_SCREENS}
            keyboardShouldPersistTaps="handled"
            onScrollBeginDrag={Keyboard.dismiss}
            contentContainerStyle={styles.content}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    content: { gap: SPACE.sm },
});
