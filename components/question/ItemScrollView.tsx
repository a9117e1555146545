import { useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { ScrollIntoViewContext } from '../../contexts/ScrollIntoViewContext';
import { clamp } from '../../lib/util/math';

interface ItemScrollViewProps {
    children: ReactNode;
}

/** The scrolling body of an item, inside a Screen that does not scroll. A new `key` starts it at the top again. */
export function ItemScrollView({ children }: ItemScrollViewProps): ReactElement {
    const scrollRef = useRef<ScrollView>(null);
    const contentRef = useRef<View>(null);
    const viewportRef = useRef({ offset: 0, height: 0 });

    const scrollIntoView = useCallback((view: View) => {
        if (!contentRef.current) {
            return;
        }
        view.measureLayout(contentRef.current, async (_left, top, _width, height) => {
            const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
            const viewport = viewportRef.current;
            const offsetShowingBottom = top + height + SPACE.lg - viewport.height;
            const offsetShowingTop = top - SPACE.sm;
            const y = clamp(viewport.offset, offsetShowingBottom, offsetShowingTop);
            scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
        });
    }, []);

    return (
        <ScrollView
            ref={scrollRef}
            tabIndex={0}
            scrollEventThrottle={16}
            onScroll={(event) => (viewportRef.current.offset = event.nativeEvent.contentOffset.y)}
            onLayout={(event) => (viewportRef.current.height = event.nativeEvent.layout.height)}
            style={styles.scrollView}
        >
            <View ref={contentRef} collapsable={false} style={styles.content}>
                <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    // It spans the screen's gutters, so that the scroll indicator does not cover the content.
    scrollView: { marginHorizontal: -SPACE.lg },
    content: { gap: SPACE.lg, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
});
