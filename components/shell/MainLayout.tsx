import { Stack } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsTablet } from '../../hooks/useIsTablet';
import { layout } from '../ui/layout';
import { Sidebar } from './Sidebar';

/** The screens that keep the sidebar beside them on a tablet. */
export function MainLayout(): ReactElement {
    const isTablet = useIsTablet();
    const insets = useSafeAreaInsets();
    const screenInsets = useMemo(() => (isTablet ? { ...insets, left: 0 } : insets), [insets, isTablet]);
    return (
        <View style={styles.split}>
            {isTablet && <Sidebar />}
            <View style={layout.fill}>
                <SafeAreaInsetsContext value={screenInsets}>
                    <Stack screenOptions={{ headerShown: false }} />
                </SafeAreaInsetsContext>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    split: { flex: 1, flexDirection: 'row' },
});
