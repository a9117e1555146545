import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { clamp } from '../../lib/util/math';
import { IconButton } from './IconButton';
import { Text } from './Text';

const REPEAT_INTERVAL_MS = 70;

interface StepperProps {
    /** What the value is, in lower case: the buttons read "Decrease <label>" and "Increase <label>". */
    label: string;
    /** An integer. */
    value: number;
    minimum: number;
    maximum: number;
    step?: number;
    formatValue?(value: number): string;
    onChange(value: number): void;
}

/** A value between minus and plus buttons. Holding a button repeats it. */
export function Stepper({
    label,
    value,
    minimum,
    maximum,
    step = 1,
    formatValue = String,
    onChange,
}: StepperProps): ReactElement {
    const palette = usePalette();
    const [heldDelta, setHeldDelta] = useState(0);

    function applyDelta(delta: number): void {
        const nextValue = clamp(value + delta, minimum, maximum);
        if (nextValue === value) {
            setHeldDelta(0);
        } else {
            onChange(nextValue);
        }
    }

    const repeatDelta = useEffectEvent(applyDelta);
    useEffect(() => {
        if (heldDelta === 0) {
            return;
        }
        const intervalId = setInterval(() => repeatDelta(heldDelta), REPEAT_INTERVAL_MS);
        return () => clearInterval(intervalId);
    }, [heldDelta]);

    function renderButton(delta: number): ReactElement {
        return (
            <IconButton
                icon={delta < 0 ? Minus : Plus}
                label={`${delta < 0 ? 'Decrease' : 'Increase'} ${label}`}
                tone="accent"
                disabled={delta < 0 ? value <= minimum : value >= maximum}
                onPress={() => applyDelta(delta)}
                onLongPress={() => setHeldDelta(delta)}
                onPressOut={() => setHeldDelta(0)}
            />
        );
    }

    return (
        <View style={[styles.stepper, { backgroundColor: palette.tint.neutral }]}>
            {renderButton(-step)}
            <Text variant="action" centered aria-live="polite" style={styles.value}>
                {formatValue(value)}
            </Text>
            {renderButton(step)}
        </View>
    );
}

const styles = StyleSheet.create({
    stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: CORNER.control },
    value: { minWidth: 40, fontVariant: ['tabular-nums'] },
});
