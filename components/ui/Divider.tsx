import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';

export function Divider(): ReactElement {
    return <View style={[styles.line, { backgroundColor: usePalette().hairline }]} />;
}

const styles = StyleSheet.create({
    line: { height: 1 },
});
