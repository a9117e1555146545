import { Tabs } from 'expo-router/js-tabs';
import { useMemo, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import { useIsTablet } from '../../hooks/useIsTablet';
import { BottomBar } from './BottomBar';
import { TabContent } from './TabContent';

// On by default on phones. In a browser it takes hidden tabs out of the layout and the keyboard order.
if (Platform.OS === 'web') {
    enableScreens();
}

/** The five tabs. On a phone the bottom bar takes the bottom safe area. */
export function TabsLayout(): ReactElement {
    const isTablet = useIsTablet();
    const insets = useSafeAreaInsets();
    const screenInsets = useMemo(() => (isTablet ? insets : { ...insets, bottom: 0 }), [insets, isTablet]);
    return (
        <SafeAreaInsetsContext value={screenInsets}>
            <Tabs
                screenOptions={{ headerShown: false }}
                tabBar={({ state, navigation }) =>
                    !isTablet && (
                        <BottomBar
                            selectedRouteName={getSelectedRouteName(state)}
                            bottomInset={insets.bottom}
                            onNavigate={navigation.navigate}
                        />
                    )
                }
                screenLayout={({ route, navigation, children }) => (
                    <TabContent
                        routeName={route.name}
                        isSelected={route.name === getSelectedRouteName(navigation.getState())}
                    >
                        {children}
                    </TabContent>
                )}
            />
        </SafeAreaInsetsContext>
    );
}

function getSelectedRouteName({ routes, index }: { routes: readonly { name: string }[]; index: number }): string {
    return routes[index].name;
}
