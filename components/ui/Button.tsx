import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { memo } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { CORNER, SPACE } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { useColorStyles } from '../../hooks/useColorStyles';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
    label: string;
    /** A screen has one `filled` button: its main action. */
    variant?: 'filled' | 'outlined' | 'text';
    tone?: 'accent' | 'negative';
    icon?: LucideIcon;
    /** Shows a spinner and ignores presses. */
    busy?: boolean;
}

export const Button = memo(function Button({
    label,
    variant = 'filled',
    tone = 'accent',
    icon,
    busy = false,
    disabled,
    style,
    ...props
}: ButtonProps): ReactElement {
    const palette = usePalette();
    const { surface } = useColorStyles();
    const color = variant === 'filled' ? palette.textOnFill : palette.foreground[tone];
    const variantStyles = {
        filled: [styles.boxed, { backgroundColor: palette.foreground[tone], borderColor: palette.foreground[tone] }],
        outlined: [styles.boxed, surface],
        text: null,
    };
    return (
        <Touchable
            {...props}
            aria-busy={busy}
            disabled={disabled || busy}
            style={[styles.button, variantStyles[variant], style]}
        >
            {busy ? <ActivityIndicator aria-hidden color={color} /> : icon && <Icon glyph={icon} color={color} />}
            <Text variant="action" centered style={[layout.shrink, { color }]}>
                {label}
            </Text>
        </Touchable>
    );
});

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACE.sm,
        borderRadius: CORNER.control,
    },
    boxed: { minHeight: 50, borderWidth: 1, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
