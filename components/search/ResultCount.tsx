import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { Text } from '../ui/Text';

interface ResultCountProps {
    label: string;
    isApproximate: boolean;
}

export function ResultCount({ label, isApproximate }: ResultCountProps): ReactElement {
    return (
        <Text role="status" aria-live="polite" variant="tag" tone="neutral" style={styles.count}>
            {isApproximate ? `No exact match. Closest: ${label}` : label}
        </Text>
    );
}

const styles = StyleSheet.create({
    count: { paddingHorizontal: SPACE.xs, paddingVertical: 2 },
});
