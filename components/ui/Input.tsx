import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { FONT_FAMILY } from '../../constants/fonts';
import { CORNER, SPACE } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { layout } from './layout';
import { Text } from './Text';

interface InputProps extends TextInputProps {
    label: string;
    hint?: string;
    /** Replaces the hint and marks the field invalid. */
    error?: string;
    ref?: Ref<TextInput>;
}

/** A text field with its label above and its hint or error below. */
export function Input({ label, hint, error, style, ...props }: InputProps): ReactElement {
    const palette = usePalette();
    const message = error ?? hint;
    const colors = {
        color: palette.text,
        backgroundColor: palette.surface,
        borderColor: error ? palette.foreground.negative : palette.foreground.neutral,
    };
    return (
        <View style={layout.tightStack}>
            <Text variant="label">{label}</Text>
            <TextInput
                aria-label={label}
                aria-invalid={error !== undefined}
                placeholderTextColor={palette.foreground.neutral}
                keyboardAppearance={palette.scheme}
                {...props}
                style={[styles.input, props.multiline && styles.multiline, colors, style]}
            />
            {message !== undefined && (
                <Text variant="caption" tone={error ? 'negative' : 'neutral'} role={error ? 'alert' : undefined}>
                    {message}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    input: {
        minHeight: 50,
        borderWidth: 1,
        borderRadius: CORNER.control,
        padding: SPACE.md,
        fontFamily: FONT_FAMILY.regular,
        fontSize: 16,
    },
    multiline: { minHeight: 96, textAlignVertical: 'top' },
});
