import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, type GestureResponderHandlers } from 'react-native';
import { SWIPE_DISTANCE, TRANSITION_MS } from '../constants/motion';

const ENTRY_OFFSET = 120;

interface SheetMotion {
    offsetY: Animated.Value;
    panHandlers: GestureResponderHandlers;
}

/** Slides a sheet in, makes it follow a pull on its handle, and calls `onPullDown` after a long enough pull. */
export function useSheetMotion(onPullDown: () => void): SheetMotion {
    const [offsetY] = useState(() => new Animated.Value(ENTRY_OFFSET));
    const startY = useRef(0);
    useEffect(() => void animateToRest(offsetY), [offsetY]);
    return {
        offsetY,
        panHandlers: {
            onStartShouldSetResponder: () => true,
            onResponderGrant: ({ nativeEvent }) => void (startY.current = nativeEvent.pageY),
            onResponderMove: ({ nativeEvent }) => offsetY.setValue(Math.max(0, nativeEvent.pageY - startY.current)),
            onResponderTerminate: () => animateToRest(offsetY),
            onResponderRelease: ({ nativeEvent }) => {
                void animateToRest(offsetY);
                if (nativeEvent.pageY - startY.current > SWIPE_DISTANCE) {
                    onPullDown();
                }
            },
        },
    };
}

async function animateToRest(offsetY: Animated.Value): Promise<void> {
    Animated.timing(offsetY, {
        toValue: 0,
        duration: (await AccessibilityInfo.isReduceMotionEnabled()) ? 0 : TRANSITION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
    }).start();
}
