import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Sheet } from '../components/ui/Sheet';
import { CORNER, SPACE } from '../constants/theme';
import { usePalette } from '../contexts/PaletteContext';
import { DevControls } from './DevControls';

/** A handle in the right gutter that opens the developer tools. */
export function DevPanel(): ReactElement {
    const palette = usePalette();
    const [isOpen, setIsOpen] = useState(false);
    if (isOpen) {
        return (
            <Sheet title="Developer tools" onClose={() => setIsOpen(false)}>
                <DevControls />
            </Sheet>
        );
    }
    return (
        <Pressable
            role="button"
            aria-label="Developer tools"
            testID="dev-panel"
            onPress={() => setIsOpen(true)}
            style={styles.target}
        >
            <View style={[styles.handle, { backgroundColor: palette.foreground.streak }]} />
        </Pressable>
    );
}

const styles = StyleSheet.create({
    target: { position: 'absolute', top: '45%', right: 0, width: SPACE.lg, alignItems: 'flex-end' },
    handle: { width: 5, height: 56, borderTopLeftRadius: CORNER.control, borderBottomLeftRadius: CORNER.control },
});
