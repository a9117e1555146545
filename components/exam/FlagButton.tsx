import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSurfaceColors } from '../../hooks/useSurfaceColors';
import { IconButton } from '../ui/IconButton';

interface FlagButtonProps {
    isFlagged: boolean;
    onPress(): void;
}

export function FlagButton({ isFlagged, onPress }: FlagButtonProps): ReactElement {
    const flaggedColors = useSurfaceColors('streak');
    return (
        <IconButton
            icon={Flag}
            label={isFlagged ? 'Remove flag' : 'Flag for review'}
            tone={isFlagged ? 'streak' : undefined}
            style={isFlagged && [styles.flagged, flaggedColors]}
            onPress={onPress}
        />
    );
}

const styles = StyleSheet.create({
    flagged: { borderWidth: 1 },
});
