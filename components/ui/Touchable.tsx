import type { KeyboardEvent, ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';

/** React Native's minimum press duration. With it, a tap's result is drawn before the pressed look ends. */
const PRESS_OUT_DELAY_MS = 130;

export interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a full-size target, and pressed and disabled looks. */
export function Touchable({ role = 'button', disabled, style, ...props }: TouchableProps): ReactElement {
    const webProps = Platform.OS === 'web' && {
        delayPressOut: props.onPressOut ? 0 : PRESS_OUT_DELAY_MS,
        onKeyDown: role === 'button' ? undefined : clickOnSpace,
    };
    return (
        <Pressable
            {...webProps}
            role={role}
            disabled={disabled}
            {...props}
            style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
        />
    );
}

/** react-native-web presses only buttons on Space, but a radio, checkbox, switch or tab must respond too. */
function clickOnSpace(event: KeyboardEvent<HTMLElement>): void {
    if (event.key === ' ' && !event.repeat) {
        event.preventDefault();
        event.currentTarget.click();
    }
}

const styles = StyleSheet.create({
    target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
    pressed: { opacity: 0.6 },
    disabled: { opacity: 0.4 },
});
