import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';

const MIN_COLUMN_WIDTH = 320;

interface ColumnsProps {
    /** A child with `flexGrow` stretches to the height of its neighbor. */
    children: ReactNode;
}

/** Equal columns side by side. They stack where the screen is too narrow. */
export function Columns({ children }: ColumnsProps): ReactElement {
    return (
        <View style={styles.row}>
            {Children.map(children, (child) => child && <View style={styles.column}>{child}</View>)}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
    column: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_COLUMN_WIDTH },
});
