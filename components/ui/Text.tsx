import type { ReactElement } from 'react';
import { memo } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { FONT_FAMILY } from '../../constants/fonts';
import type { Tone } from '../../constants/theme';
import { useColorStyles } from '../../hooks/useColorStyles';

export type TextVariant = keyof typeof textStyles;

interface TextProps extends NativeTextProps {
    variant?: TextVariant;
    /** `neutral` is secondary text. Without a tone, the text has the main color. */
    tone?: Tone;
    centered?: boolean;
    /** Makes the text a heading: 1 for a screen's title, 2 for its sections. */
    headingLevel?: 1 | 2 | 3;
}

/** All text in the app. */
export const Text = memo(function Text({
    variant = 'body',
    tone,
    centered,
    headingLevel,
    style,
    ...props
}: TextProps): ReactElement {
    const colorStyle = useColorStyles().text[tone ?? 'main'];
    const headingProps = headingLevel && { role: 'heading' as const, 'aria-level': headingLevel };
    return (
        <NativeText
            {...headingProps}
            {...props}
            style={[textStyles[variant], centered && styles.centered, colorStyle, style]}
        />
    );
});

export const textStyles = StyleSheet.create({
    display: { fontFamily: FONT_FAMILY.semibold, fontSize: 26, lineHeight: 32 },
    title: { fontFamily: FONT_FAMILY.semibold, fontSize: 20, lineHeight: 28 },
    prompt: { fontFamily: FONT_FAMILY.medium, fontSize: 19, lineHeight: 28 },
    heading: { fontFamily: FONT_FAMILY.semibold, fontSize: 16, lineHeight: 22 },
    reading: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 24 },
    action: { fontFamily: FONT_FAMILY.semibold, fontSize: 15, lineHeight: 20 },
    label: { fontFamily: FONT_FAMILY.medium, fontSize: 15, lineHeight: 20 },
    body: { fontFamily: FONT_FAMILY.regular, fontSize: 14, lineHeight: 20 },
    caption: { fontFamily: FONT_FAMILY.regular, fontSize: 12, lineHeight: 16 },
    tag: { fontFamily: FONT_FAMILY.semibold, fontSize: 12, lineHeight: 16 },
    code: { fontFamily: FONT_FAMILY.monospace, fontSize: 12, lineHeight: 18 },
});

const styles = StyleSheet.create({
    centered: { textAlign: 'center' },
});
