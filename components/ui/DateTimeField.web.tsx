import { useState, type ChangeEvent, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FONT_FAMILY } from '../../constants/fonts';
import { CORNER, MIN_TOUCH_SIZE, SPACE } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { useHasPainted } from '../../hooks/useHasPainted';
import { formatLocalValue } from '../../lib/format/dates';
import type { DateTimeFieldProps } from './DateTimeField';
import { Text } from './Text';

/** Without a maximum, the browser accepts six-digit years. */
const MAX_DATE = '2099-12-31';

/** The browser's date or time input. A half-typed or out-of-range value stays a draft and is not saved. */
export function DateTimeField({ label, mode, value, minimum, onChange }: DateTimeFieldProps): ReactElement {
    const palette = usePalette();
    const hasPainted = useHasPainted();
    const [draft, setDraft] = useState<{ text: string; error: string; initialValue: string } | null>(null);

    function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
        const initialValue = draft?.initialValue ?? value;
        setDraft({ text: target.value, error: target.validationMessage, initialValue });
        // Typing June 31 passes through June 3, which must not stay saved.
        onChange(target.validity.valid ? target.value : initialValue);
    }

    return (
        <View style={styles.field}>
            {/* A browser takes a while to build its first date input. */}
            {hasPainted && (
                <input
                    required
                    type={mode}
                    aria-label={label}
                    aria-invalid={Boolean(draft?.error)}
                    value={draft?.text ?? value}
                    min={minimum}
                    max={mode === 'date' ? MAX_DATE : undefined}
                    onChange={handleChange}
                    onBlur={() => setDraft(draft?.error ? draft : null)}
                    style={{
                        ...INPUT_STYLE,
                        color: palette.text,
                        background: palette.tint.neutral,
                        colorScheme: palette.scheme,
                    }}
                />
            )}
            {draft?.error ? (
                <Text role="alert" variant="caption" tone="negative" style={styles.error}>
                    Not saved, so it stays {formatLocalValue(mode, value)}. {draft.error}
                </Text>
            ) : null}
        </View>
    );
}

const INPUT_STYLE: CSSProperties = {
    minHeight: MIN_TOUCH_SIZE,
    padding: `0 ${SPACE.sm}px`,
    border: 0,
    borderRadius: CORNER.control,
    fontFamily: FONT_FAMILY.medium,
    fontSize: 15,
};

const styles = StyleSheet.create({
    field: { minHeight: MIN_TOUCH_SIZE, gap: SPACE.xs },
    error: { maxWidth: 150 },
});
