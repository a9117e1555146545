import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DASHBOARD_WIDTH, SPACE } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { layout } from './layout';

interface ScreenProps {
    /** Stays above the content. */
    header?: ReactNode;
    /** Stays below the content, under the thumb. */
    footer?: ReactNode;
    /** False when a child scrolls, such as a FlatList. */
    scrolls?: boolean;
    /** Widens the column for dashboards. */
    wide?: boolean;
    children: ReactNode;
}

/** The frame of every screen: page color, safe areas, keyboard avoidance and a centered column. */
export function Screen({ header, footer, scrolls = true, wide = false, children }: ScreenProps): ReactElement {
    const palette = usePalette();
    const { top, right, bottom, left } = useSafeAreaInsets();
    const safeArea = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
    const column = [layout.readingColumn, wide && styles.wide];
    const content = [column, styles.content, !header && styles.contentWithoutHeader];
    return (
        <KeyboardAvoidingView behavior="padding" style={[layout.fill, { backgroundColor: palette.page }]}>
            <View role="main" style={[layout.fill, safeArea]}>
                {header && <View style={[column, styles.header]}>{header}</View>}
                {scrolls ? (
                    <ScrollView
                        tabIndex={0}
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={[content, layout.grow]}
                    >
                        {children}
                    </ScrollView>
                ) : (
                    <View style={[content, layout.fill, Boolean(footer) && styles.contentAboveFooter]}>{children}</View>
                )}
                {footer && <View style={[column, styles.footer]}>{footer}</View>}
            </View>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    wide: { maxWidth: DASHBOARD_WIDTH },
    header: { paddingVertical: SPACE.sm, gap: SPACE.sm },
    content: { gap: SPACE.md, paddingBottom: SPACE.md },
    contentWithoutHeader: { paddingTop: SPACE.xl },
    contentAboveFooter: { paddingBottom: 0 },
    footer: { gap: SPACE.sm, paddingTop: SPACE.md, paddingBottom: SPACE.lg },
});
