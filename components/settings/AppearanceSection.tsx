import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSetting } from '../../hooks/useRecord';
import { useSaveSettings } from '../../hooks/useSave';
import type { ThemePreference } from '../../lib/settings/settings';
import { RowGroup } from '../ui/RowGroup';
import { SegmentedPicker } from '../ui/SegmentedPicker';

const THEME_OPTIONS: { value: ThemePreference; label: string }[] = [
    { value: 'system', label: 'System' },
    { value: 'light', label: 'Light' },
    { value: 'dark', label: 'Dark' },
];

export function AppearanceSection(): ReactElement {
    const selectedTheme = useSetting('theme');
    const saveSettings = useSaveSettings();
    return (
        <RowGroup heading="Appearance">
            <View style={styles.picker}>
                <SegmentedPicker
                    label="Appearance"
                    options={THEME_OPTIONS}
                    value={selectedTheme}
                    onChange={(theme) => saveSettings({ theme })}
                />
            </View>
        </RowGroup>
    );
}

const styles = StyleSheet.create({
    // Puts the picker's border under the group's, so that only one is drawn.
    picker: { margin: -1 },
});
