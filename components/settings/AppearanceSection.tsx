import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEditableSettings } from '../../hooks/useEditableSettings';
import type { ThemePreference } from '../../lib/settings/settings';
import { RowGroup } from '../ui/RowGroup';
import { SegmentedPicker } from '../ui/SegmentedPicker';

const THEME_OPTIONS: { value: ThemePreference; label: string }[] = [
    { value: 'system', label: 'System' },
    { value: 'light', label: 'Light' },
    { value: 'dark', label: 'Dark' },
];

export function AppearanceSection(): ReactElement {
    const [settings, editSettings] = useEditableSettings();
    return (
        <RowGroup heading="Appearance">
            <View style={styles.picker}>
                <SegmentedPicker
                    label="Appearance"
                    options={THEME_OPTIONS}
                    value={settings.theme}
                    onChange={(theme) => editSettings({ theme })}
                />
            </View>
        </RowGroup>
    );
}

const styles = StyleSheet.create({
    // Puts the picker's border under the group's, so that only one is drawn.
    picker: { margin: -1 },
});
