import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CORNER, SPACE } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { ToastContext } from '../../contexts/ToastContext';
import { Text } from './Text';

const TOAST_DURATION_MS = 5000;

interface ToastProviderProps {
    children: ReactNode;
}

/** Shows one short message at a time, at the top, clear of the buttons under the thumb. */
export function ToastProvider({ children }: ToastProviderProps): ReactElement {
    const palette = usePalette();
    const insets = useSafeAreaInsets();
    // An object, so that repeating a message restarts its timeout.
    const [toast, setToast] = useState<{ message: string } | null>(null);
    const showToast = useCallback((message: string) => setToast({ message }), []);

    useEffect(() => {
        if (!toast) {
            return;
        }
        AccessibilityInfo.announceForAccessibility(toast.message);
        const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
        return () => clearTimeout(timeoutId);
    }, [toast]);

    return (
        <ToastContext value={showToast}>
            {children}
            {toast && (
                <View style={[styles.overlay, { top: insets.top + SPACE.md }]}>
                    <View
                        role="alert"
                        style={[styles.toast, { backgroundColor: palette.text, boxShadow: palette.shadow }]}
                    >
                        <Text variant="label" style={{ color: palette.page }}>
                            {toast.message}
                        </Text>
                    </View>
                </View>
            )}
        </ToastContext>
    );
}

const styles = StyleSheet.create({
    overlay: { position: 'absolute', left: SPACE.lg, right: SPACE.lg, alignItems: 'center', pointerEvents: 'none' },
    toast: { maxWidth: 480, borderRadius: CORNER.panel, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
