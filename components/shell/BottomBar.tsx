import type { ReactElement } from 'react';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { layout } from '../ui/layout';
import { TabButton } from './TabButton';
import { TAB_LINKS, type TabLink } from './tabLinks';

interface BottomBarProps {
    selectedRouteName: string;
    bottomInset: number;
    onNavigate(routeName: string): void;
}

/** The phone's tab bar. It looks floating but has its own space, so it never covers content. */
export function BottomBar({ selectedRouteName, bottomInset, onNavigate }: BottomBarProps): ReactElement {
    const palette = usePalette();
    const selectTab = useCallback((link: TabLink) => onNavigate(link.routeName), [onNavigate]);
    const paddingBottom = Math.max(bottomInset, SPACE.md);
    const colors = { backgroundColor: palette.surface, borderColor: palette.hairline, boxShadow: palette.shadow };
    return (
        <View role="navigation" style={[layout.readingColumn, { paddingBottom, backgroundColor: palette.page }]}>
            <View role="tablist" style={[styles.bar, colors]}>
                {TAB_LINKS.map((link) => (
                    <TabButton
                        key={link.path}
                        link={link}
                        isSelected={link.routeName === selectedRouteName}
                        placement="bar"
                        onSelect={selectTab}
                    />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', borderWidth: 1, borderRadius: CORNER.sheet },
});
