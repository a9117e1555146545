import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useCallback } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIDEBAR_WIDTH, SPACE } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { DomainTree } from './DomainTree';
import { returnToTab } from './navigation';
import { TabButton } from './TabButton';
import { TAB_LINKS, type TabLink } from './tabLinks';

/** The tablet's navigation: the tabs, then the domains with their due counts. */
export function Sidebar(): ReactElement {
    const palette = usePalette();
    const pathname = usePathname();
    const areTabsShown = TAB_LINKS.some((link) => link.path === pathname);
    const selectTab = useCallback(
        ({ path }: TabLink) => (areTabsShown ? router.navigate(path) : returnToTab(path)),
        [areTabsShown],
    );
    const insets = useSafeAreaInsets();
    const frame = { width: SIDEBAR_WIDTH + insets.left, paddingLeft: insets.left, paddingTop: insets.top };
    const colors = { backgroundColor: palette.surface, borderColor: palette.hairline };
    return (
        <View role="navigation" style={[styles.sidebar, frame, colors]}>
            <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACE.md }]}>
                <View style={[layout.row, styles.brand]}>
                    <Image aria-hidden source={require('../../assets/images/favicon.png')} style={styles.logo} />
                    <Text variant="title" tone="accent">
                        Saltdeck
                    </Text>
                </View>
                <View role="tablist">
                    {TAB_LINKS.map((link) => (
                        <TabButton
                            key={link.path}
                            link={link}
                            isSelected={link.path === pathname}
                            placement="sidebar"
                            onSelect={selectTab}
                        />
                    ))}
                </View>
                <Text variant="tag" tone="neutral" style={styles.treeHeading}>
                    Domains
                </Text>
                <DomainTree pathname={pathname} />
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    sidebar: { borderRightWidth: 1 },
    content: { paddingHorizontal: SPACE.sm },
    brand: { paddingHorizontal: SPACE.sm, paddingTop: SPACE.xl, paddingBottom: SPACE.lg },
    logo: { width: 28, height: 28 },
    treeHeading: { paddingHorizontal: SPACE.md, paddingTop: SPACE.xl, paddingBottom: SPACE.xs },
});
