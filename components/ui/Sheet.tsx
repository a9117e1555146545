import type { ReactElement, ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { CORNER, MIN_TOUCH_SIZE, READING_WIDTH, SPACE } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { useSheetMotion } from '../../hooks/useSheetMotion';
import { layout } from './layout';
import { Text } from './Text';

interface SheetProps {
    title: string;
    /** Called on a pull-down, a backdrop press, Back and Escape. */
    onClose(): void;
    children: ReactNode;
}

/** A bottom sheet, open while it is mounted. iOS shows one at a time, so swap its content to go a level deeper. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
    const palette = usePalette();
    const { offsetY, panHandlers } = useSheetMotion(onClose);

    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            supportedOrientations={['portrait', 'landscape']}
            aria-label={title}
            onRequestClose={onClose}
        >
            {/* A Modal is a native window of its own, with its own safe area. */}
            <View style={[layout.fill, { backgroundColor: palette.backdrop }]}>
                <SafeAreaProvider>
                    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
                        <Pressable role="button" aria-label="Close" onPress={onClose} style={styles.backdrop} />
                        <Animated.View
                            onAccessibilityEscape={onClose}
                            style={[
                                styles.sheet,
                                { backgroundColor: palette.page, borderColor: palette.hairline },
                                { transform: [{ translateY: offsetY }] },
                            ]}
                        >
                            <View testID="sheet-handle" {...panHandlers} style={styles.handle}>
                                <View style={[styles.grabber, { backgroundColor: palette.foreground.neutral }]} />
                                <Text variant="heading" headingLevel={2} centered selectable={false}>
                                    {title}
                                </Text>
                            </View>
                            <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
                                <SafeAreaView edges={['bottom']} style={styles.content}>
                                    {children}
                                </SafeAreaView>
                            </ScrollView>
                        </Animated.View>
                    </KeyboardAvoidingView>
                </SafeAreaProvider>
            </View>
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
