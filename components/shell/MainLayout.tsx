import { Stack, useNavigation, useRoute } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsTablet } from '../../hooks/useIsTablet';
import { layout } from '../ui/layout';
import { Sidebar } from './Sidebar';

/** The screens that keep the sidebar beside them on a tablet. */
export function MainLayout(): ReactElement {
    const isTablet = useIsTablet();
    const isAboveSession = useIsAboveSession();
    // The sidebar's links would leave the session open beneath the screen that they lead to.
    const hasSidebar = isTablet && !isAboveSession;
    const insets = useSafeAreaInsets();
    const screenInsets = useMemo(() => (hasSidebar ? { ...insets, left: 0 } : insets), [insets, hasSidebar]);
    return (
        <View style={styles.split}>
            {hasSidebar && <Sidebar />}
            <View style={layout.fill}>
                <SafeAreaInsetsContext value={screenInsets}>
                    <Stack screenOptions={{ headerShown: false }} />
                </SafeAreaInsetsContext>
            </View>
        </View>
    );
}

/** True for a second instance of this layout, which a link in a quiz's summary pushes above the quiz. */
function useIsAboveSession(): boolean {
    const { key, name } = useRoute();
    const firstInstance = useNavigation()
        .getState()
        ?.routes.find((route) => route.name === name);
    return firstInstance !== undefined && firstInstance.key !== key;
}

const styles = StyleSheet.create({
    split: { flex: 1, flexDirection: 'row' },
});
