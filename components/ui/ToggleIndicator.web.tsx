import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import type { ToggleIndicatorProps } from './ToggleIndicator';

/** Drawn with views, because the browser's Switch would nest a second focusable control inside ToggleRow. */
export function ToggleIndicator({ value }: ToggleIndicatorProps): ReactElement {
    const { foreground, page, textOnFill } = usePalette();
    const trackColors = value
        ? { backgroundColor: foreground.accent, borderColor: foreground.accent }
        : { backgroundColor: page, borderColor: foreground.neutral };
    return (
        <View style={[styles.track, value && styles.trackOn, trackColors]}>
            <View style={[styles.thumb, { backgroundColor: value ? textOnFill : foreground.neutral }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: { width: 48, padding: 3, borderWidth: 1, borderRadius: CORNER.round },
    trackOn: { alignItems: 'flex-end' },
    thumb: { width: 20, height: 20, borderRadius: CORNER.round },
});
