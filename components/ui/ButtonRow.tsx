import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from './layout';

interface ButtonRowProps {
    children: ReactNode;
}

/** Buttons side by side. They stack when their labels do not fit. */
export function ButtonRow({ children }: ButtonRowProps): ReactElement {
    return (
        <View style={layout.wrappingRow}>
            {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
        </View>
    );
}

const styles = StyleSheet.create({
    cell: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
