import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import { formatLocalValue, parseLocalValue, serializeLocalValue, type LocalValueMode } from '../../lib/format/dates';
import { Button } from './Button';

export interface DateTimeFieldProps {
    /** The accessible name. */
    label: string;
    mode: LocalValueMode;
    value: string;
    /** The earliest date that can be picked. */
    minimum?: string;
    onChange(value: string): void;
}

/** The platform's date or time picker: inline on iOS, a dialog on Android. */
export function DateTimeField({ label, mode, value, minimum, onChange }: DateTimeFieldProps): ReactElement {
    const palette = usePalette();
    const pickerProps = {
        mode,
        value: parseLocalValue(mode, value),
        minimumDate: minimum === undefined ? undefined : parseLocalValue(mode, minimum),
        onValueChange: (_event: unknown, date: Date) => onChange(serializeLocalValue(mode, date)),
    };
    if (Platform.OS === 'android') {
        const text = formatLocalValue(mode, value);
        return (
            <Button
                variant="outlined"
                label={text}
                aria-label={`${label}, ${text}`}
                onPress={() => DateTimePickerAndroid.open(pickerProps)}
            />
        );
    }
    return (
        <DateTimePicker
            {...pickerProps}
            display="compact"
            accessibilityLabel={label}
            accentColor={palette.foreground.accent}
            themeVariant={palette.scheme}
        />
    );
}
