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

/** True when a link, such as one in a quiz's summary, has pushed this layout above another screen. */
function useIsAboveSession(): boolean {
    const { key } = useRoute();
    const bottomRoute = useNavigation().getState()?.routes[0];
    return bottomRoute !== undefined && bottomRoute.key !== key;
}

const styles = StyleSheet.create({
    split: { flex: 1, flexDirection: 'row' },
});
