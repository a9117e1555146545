import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';

export interface ToggleIndicatorProps {
    value: boolean;
}

/** The platform's switch, as a picture only: ToggleRow takes the input. */
export function ToggleIndicator({ value }: ToggleIndicatorProps): ReactElement {
    const { foreground, surface } = usePalette();
    return (
        <View aria-hidden style={styles.inert}>
            <Switch
                value={value}
                thumbColor={surface}
                trackColor={{ true: foreground.accent, false: foreground.neutral }}
                ios_backgroundColor={foreground.neutral}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    inert: { pointerEvents: 'none' },
});
