import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER, ICON_SIZE } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { useUserStore } from '../../contexts/UserStoreContext';
import { useSave } from '../../hooks/useSave';
import { useProgress } from '../../hooks/useStudyData';
import { setCardStarred } from '../../lib/journal/actions';
import { isCardStarred } from '../../lib/journal/progress';
import { Touchable } from '../ui/Touchable';

interface StarButtonProps {
    cardId: string;
}

/** Toggles a card's star. It draws its own icon, because Icon has no fill. */
export function StarButton({ cardId }: StarButtonProps): ReactElement {
    const palette = usePalette();
    const store = useUserStore();
    const save = useSave();
    const isStarred = isCardStarred(useProgress(), cardId);
    const color = isStarred ? palette.foreground.accent : palette.text;
    return (
        <Touchable
            role="checkbox"
            aria-label="Starred"
            aria-checked={isStarred}
            onPress={() => save(setCardStarred(store, cardId, !isStarred))}
            style={styles.button}
        >
            <Star aria-hidden size={ICON_SIZE.regular} color={color} fill={isStarred ? color : 'none'} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.control },
});
