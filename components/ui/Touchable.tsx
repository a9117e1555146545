import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a full-size target, and pressed and disabled looks. */
export function Touchable({ role = 'button', disabled, style, ...props }: TouchableProps): ReactElement {
    return (
        <Pressable
            role={role}
            disabled={disabled}
            {...props}
            style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
        />
    );
}

const styles = StyleSheet.create({
    target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
    pressed: { opacity: 0.6 },
    disabled: { opacity: 0.4 },
});
