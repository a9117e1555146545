import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import { usePalette } from '../../contexts/PaletteContext';
import { layout } from '../ui/layout';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

const REVIEW_POSITIONS = [8, 40, 96, 184];
const REVIEWED_CURVE = 'M8 12 Q16 44 40 54 V12 Q56 44 96 54 V12 Q124 44 184 54 V12 Q230 32 296 38';
const UNREVIEWED_CURVE = 'M40 54 Q110 124 296 136';

/** Recall over time: it falls more slowly after each review. */
export function SpacingIllustration(): ReactElement {
    const { foreground, tint } = usePalette();
    return (
        <Panel accessible role="img" aria-label="Chart: after each review, memory fades more slowly">
            <Text variant="tag" tone="accent">
                With spaced reviews
            </Text>
            <View style={styles.chart}>
                <Svg width="100%" height="100%" viewBox="0 0 300 150">
                    <Path d={`${REVIEWED_CURVE} V150 H8 Z`} fill={tint.accent} />
                    <Path
                        d={UNREVIEWED_CURVE}
                        fill="none"
                        stroke={foreground.neutral}
                        strokeWidth={1.5}
                        strokeDasharray="4 5"
                    />
                    <Path
                        d={REVIEWED_CURVE}
                        fill="none"
                        stroke={foreground.accent}
                        strokeWidth={2.5}
                        strokeLinejoin="round"
                    />
                    {REVIEW_POSITIONS.map((x) => (
                        <Circle key={x} cx={x} cy={12} r={5} fill={foreground.accent} />
                    ))}
                </Svg>
            </View>
            <View style={layout.spreadRow}>
                <Text variant="caption" tone="neutral">
                    Today
                </Text>
                <Text variant="caption" tone="neutral">
                    Exam day
                </Text>
            </View>
        </Panel>
    );
}

const styles = StyleSheet.create({
    chart: { width: '100%', aspectRatio: 2 },
});
