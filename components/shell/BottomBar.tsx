import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CORNER, SPACE } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { layout } from '../ui/layout';
import { TabButton } from './TabButton';
import { TAB_LINKS } from './tabLinks';

/** The phone's tab bar. It looks floating but has its own space, so it never covers content. */
export function BottomBar(): ReactElement {
    const palette = usePalette();
    const pathname = usePathname();
    const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACE.md);
    const colors = { backgroundColor: palette.surface, borderColor: palette.hairline, boxShadow: palette.shadow };
    return (
        <View role="navigation" style={[layout.readingColumn, { paddingBottom }]}>
            <View role="tablist" style={[styles.bar, colors]}>
                {TAB_LINKS.map((link) => (
                    <TabButton key={link.path} link={link} isSelected={link.path === pathname} placement="bar" />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', borderWidth: 1, borderRadius: CORNER.sheet },
});
