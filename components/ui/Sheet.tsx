import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { SWIPE_DISTANCE, TRANSITION_MS } from '../../constants/motion';
import { CORNER, MIN_TOUCH_SIZE, READING_WIDTH, SPACE } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { layout } from './layout';
import { Text } from './Text';

const ENTRY_OFFSET = 120;
const SETTLE_TIMING = { duration: TRANSITION_MS, easing: Easing.out(Easing.cubic) };

interface SheetProps {
    title: string;
    /** Called on a pull-down, a backdrop press, Back and Escape. */
    onClose(): void;
    children: ReactNode;
}

/** A bottom sheet, open while it is mounted. iOS shows one at a time, so swap its content to go a level deeper. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
    const palette = usePalette();
    const offsetY = useSharedValue(ENTRY_OFFSET);
    const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
    useEffect(() => offsetY.set(withTiming(0, SETTLE_TIMING)), [offsetY]);

    const pullDown = Gesture.Pan()
        .onUpdate((event) => offsetY.set(Math.max(0, event.translationY)))
        .onEnd((event) => {
            offsetY.set(withTiming(0, SETTLE_TIMING));
            if (event.translationY > SWIPE_DISTANCE) {
                scheduleOnRN(onClose);
            }
        });

    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            supportedOrientations={['portrait', 'landscape']}
            aria-label={title}
            onRequestClose={onClose}
        >
            {/* A Modal is a native window of its own, with its own gesture root and safe area. */}
            <GestureHandlerRootView style={[layout.fill, { backgroundColor: palette.backdrop }]}>
                <SafeAreaProvider>
                    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
                        <Pressable role="button" aria-label="Close" onPress={onClose} style={styles.backdrop} />
                        <Animated.View
                            onAccessibilityEscape={onClose}
                            style={[
                                styles.sheet,
                                { backgroundColor: palette.page, borderColor: palette.hairline },
                                offsetStyle,
                            ]}
                        >
                            <GestureDetector gesture={pullDown}>
                                <View collapsable={false} style={styles.handle}>
                                    <View style={[styles.grabber, { backgroundColor: palette.foreground.neutral }]} />
                                    <Text variant="heading" headingLevel={2} centered>
                                        {title}
                                    </Text>
                                </View>
                            </GestureDetector>
                            <ScrollView keyboardShouldPersistTaps="handled">
                                <SafeAreaView edges={['bottom']} style={styles.content}>
                                    {children}
                                </SafeAreaView>
                            </ScrollView>
                        </Animated.View>
                    </KeyboardAvoidingView>
                </SafeAreaProvider>
            </GestureHandlerRootView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    backdrop: { flexGrow: 1, minHeight: 2 * MIN_TOUCH_SIZE },
    sheet: {
        width: '100%',
        maxWidth: READING_WIDTH,
        flexShrink: 1,
        alignSelf: 'center',
        borderWidth: 1,
        borderBottomWidth: 0,
        borderTopLeftRadius: CORNER.sheet,
        borderTopRightRadius: CORNER.sheet,
    },
    handle: { gap: SPACE.md, paddingTop: SPACE.sm, paddingBottom: SPACE.md, paddingHorizontal: SPACE.lg },
    grabber: { width: 36, height: 4, alignSelf: 'center', borderRadius: CORNER.round, opacity: 0.5 },
    content: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.lg },
});
