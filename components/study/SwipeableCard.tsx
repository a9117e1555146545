import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SWIPE_DISTANCE, TRANSITION_MS } from '../../constants/motion';
import { usePalette } from '../../contexts/PaletteContext';
import { AGAIN, GOOD } from '../../lib/scheduling/grade';
import { layout } from '../ui/layout';
import { cardSurfaceStyles, type CardSurfaceProps } from './cardSurface';

/** How far a finger moves before a tap becomes a drag. */
const DRAG_SLOP = 12;

/** The card's surface. A tap or a swipe up reveals; then a swipe left grades Again and a swipe right Good. */
export function SwipeableCard({
    resetKey,
    isRevealed,
    onReveal,
    onGrade,
    footer,
    children,
}: CardSurfaceProps): ReactElement {
    const { surface, hairline, foreground } = usePalette();
    const [viewportHeight, setViewportHeight] = useState(0);
    const [contentHeight, setContentHeight] = useState(0);
    // On a card taller than the screen, a drag up has to scroll.
    const canSwipeUp = !isRevealed && contentHeight <= viewportHeight + 1;

    const offsetX = useSharedValue(0);
    const dragStyle = useAnimatedStyle(() => {
        const gradeColor = offsetX.get() > 0 ? foreground.positive : foreground.negative;
        return {
            transform: [{ translateX: offsetX.get() }],
            borderColor: Math.abs(offsetX.get()) > SWIPE_DISTANCE ? gradeColor : hairline,
        };
    });

    const scrollRef = useRef<ScrollView>(null);
    const scrollOffset = useRef(0);
    useLayoutEffect(() => {
        offsetX.set(0);
        if (scrollOffset.current !== 0) {
            scrollRef.current?.scrollTo({ y: 0, animated: false });
        }
    }, [offsetX, resetKey]);

    const tap = Gesture.Tap()
        .enabled(!isRevealed)
        .maxDistance(DRAG_SLOP)
        .onStart(() => scheduleOnRN(onReveal));
    const swipeUp = Gesture.Pan()
        .enabled(canSwipeUp)
        .activeOffsetY(-2 * DRAG_SLOP)
        .failOffsetX([-2 * DRAG_SLOP, 2 * DRAG_SLOP])
        .onStart(() => scheduleOnRN(onReveal));
    const swipeSideways = Gesture.Pan()
        .enabled(isRevealed)
        .activeOffsetX([-2 * DRAG_SLOP, 2 * DRAG_SLOP])
        .failOffsetY([-2 * DRAG_SLOP, 2 * DRAG_SLOP])
        .onUpdate((event) => offsetX.set(event.translationX))
        .onEnd((event, isCompleted) => {
            offsetX.set(withTiming(0, { duration: TRANSITION_MS }));
            if (isCompleted && Math.abs(event.translationX) > SWIPE_DISTANCE) {
                scheduleOnRN(onGrade, event.translationX > 0 ? GOOD : AGAIN);
            }
        });

    return (
        <GestureHandlerRootView style={layout.fill}>
            <Animated.View style={[cardSurfaceStyles.card, { backgroundColor: surface }, dragStyle]}>
                <ScrollView
                    ref={scrollRef}
                    scrollEventThrottle={16}
                    onScroll={(event) => (scrollOffset.current = event.nativeEvent.contentOffset.y)}
                    testID="flashcard"
                    tabIndex={0}
                    contentContainerStyle={layout.grow}
                    onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
                    onContentSizeChange={(_width, height) => setContentHeight(height)}
                >
                    <GestureDetector
                        gesture={Gesture.Race(swipeSideways, swipeUp, tap)}
                        touchAction={canSwipeUp ? 'none' : 'pan-y'}
                    >
                        <View collapsable={false} style={cardSurfaceStyles.content}>
                            {children}
                        </View>
                    </GestureDetector>
                    {footer}
                </ScrollView>
            </Animated.View>
        </GestureHandlerRootView>
    );
}
