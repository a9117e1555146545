import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

interface TermRowProps {
    term: string;
    /** A port number or a formula. */
    value?: string;
    detail: string;
    /** Set when the term is a step of a process. */
    stepNumber?: number;
}

export function TermRow({ term, value, detail, stepNumber }: TermRowProps): ReactElement {
    return (
        <View accessible style={styles.row}>
            {stepNumber !== undefined && (
                <Text variant="action" tone="accent" style={styles.stepNumber}>
                    {stepNumber}
                </Text>
            )}
            <View style={[layout.fill, layout.tightStack]}>
                <View style={[layout.spreadRow, styles.termLine]}>
                    <Text variant="action" style={layout.shrink}>
                        {term}
                    </Text>
                    {value !== undefined && (
                        <Text variant="label" tone="accent" style={layout.shrink}>
                            {value}
                        </Text>
                    )}
                </View>
                <Text tone="neutral">{detail}</Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
    stepNumber: { fontVariant: ['tabular-nums'] },
    termLine: { rowGap: 2 },
});
