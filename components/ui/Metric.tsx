import type { ReactElement, ReactNode } from 'react';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, type Tone } from '../../constants/theme';
import { Text } from './Text';

interface MetricProps {
    value: string;
    label: string;
    tone?: Tone;
}

/** A large figure above its label. */
export const Metric = memo(function Metric({ value, label, tone }: MetricProps): ReactElement {
    return (
        <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.metric}>
            <Text variant="display" tone={tone}>
                {value}
            </Text>
            <Text variant="caption" tone="neutral">
                {label}
            </Text>
        </View>
    );
});

interface MetricRowProps {
    children: ReactNode;
}

export function MetricRow({ children }: MetricRowProps): ReactElement {
    return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
    metric: { flexGrow: 1, minWidth: 72, maxWidth: '100%' },
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
});
