import type { ReactElement } from 'react';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColorStyles } from '../../hooks/useColorStyles';

export const Divider = memo(function Divider(): ReactElement {
    return <View style={[styles.line, useColorStyles().hairline]} />;
});

const styles = StyleSheet.create({
    line: { height: 1 },
});
