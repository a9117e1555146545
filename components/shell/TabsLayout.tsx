import { TabRouter, withLayoutContext } from 'expo-router';
import { useNavigationBuilder } from 'expo-router/react-navigation';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenContainer } from 'react-native-screens';
import { useHasPainted } from '../../hooks/useHasPainted';
import { useIsTablet } from '../../hooks/useIsTablet';
import { layout } from '../ui/layout';
import { BottomBar } from './BottomBar';
import { TabContent } from './TabContent';

interface TabNavigatorProps {
    id?: string;
    /** The screen definitions, which the router makes from the route files. */
    children: ReactNode;
}

/** The five tabs. The router's `Tabs` would also render headers and run animations that this app does not show. */
function TabNavigator({ id, children }: TabNavigatorProps): ReactElement {
    const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(TabRouter, { id, children });
    const selectedRouteName = state.routes[state.index].name;
    const isTablet = useIsTablet();
    const hasPainted = useHasPainted();
    const insets = useSafeAreaInsets();
    // On a phone the bottom bar takes the bottom safe area.
    const screenInsets = useMemo(() => (isTablet ? insets : { ...insets, bottom: 0 }), [insets, isTablet]);
    return (
        <NavigationContent>
            <SafeAreaInsetsContext value={screenInsets}>
                <ScreenContainer hasTwoStates style={layout.fill}>
                    {state.routes.map(({ key, name }) => (
                        <TabContent key={key} routeName={name} isSelected={name === selectedRouteName}>
                            {descriptors[key].render()}
                        </TabContent>
                    ))}
                </ScreenContainer>
            </SafeAreaInsetsContext>
            {!isTablet && hasPainted && (
                <BottomBar
                    selectedRouteName={selectedRouteName}
                    bottomInset={insets.bottom}
                    onNavigate={navigation.navigate}
                />
            )}
        </NavigationContent>
    );
}

export const TabsLayout = withLayoutContext(TabNavigator);
