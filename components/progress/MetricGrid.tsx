import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';

interface MetricGridProps {
    children: ReactNode;
}

/** Metrics in two aligned columns. With large text, each takes a row of its own. */
export function MetricGrid({ children }: MetricGridProps): ReactElement {
    return (
        <View style={styles.grid}>
            {Children.map(children, (child) => (
                <View style={styles.cell}>{child}</View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.md },
    cell: { minWidth: '50%', maxWidth: '100%', paddingRight: SPACE.sm },
});
