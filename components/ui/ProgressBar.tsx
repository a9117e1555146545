import type { ReactElement } from 'react';
import { memo } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { CORNER, type Tone } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { useColorStyles } from '../../hooks/useColorStyles';
import { clamp } from '../../lib/util/math';

interface ProgressBarProps {
    /** From 0 to 1. */
    ratio: number;
    /** The accessible name. Leave it out when text beside the bar gives the same figure. */
    label?: string;
    tone?: Tone;
}

export const ProgressBar = memo(function ProgressBar({
    ratio,
    label,
    tone = 'accent',
}: ProgressBarProps): ReactElement {
    const palette = usePalette();
    const { hairline } = useColorStyles();
    const percent = Math.round(clamp(ratio, 0, 1) * 100);
    const accessibilityProps: ViewProps = label
        ? {
              accessible: true,
              role: 'progressbar',
              'aria-label': label,
              'aria-valuemin': 0,
              'aria-valuemax': 100,
              'aria-valuenow': percent,
          }
        : { 'aria-hidden': true };
    return (
        <View {...accessibilityProps} style={[styles.bar, hairline]}>
            <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette.foreground[tone] }]} />
        </View>
    );
});

const styles = StyleSheet.create({
    bar: { height: 5, borderRadius: CORNER.round },
});
