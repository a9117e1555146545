import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/theme';
import { useColorStyles } from '../../hooks/useColorStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedPickerProps<Value> {
    /** The accessible name of the group. */
    label: string;
    options: readonly { value: Value; label: string }[];
    value: Value;
    onChange(value: Value): void;
}

/** One choice among a few short options. */
export function SegmentedPicker<Value>({ label, options, value, onChange }: SegmentedPickerProps<Value>): ReactElement {
    const { surface, tint } = useColorStyles();
    return (
        <View role="radiogroup" aria-label={label} style={[styles.track, surface]}>
            {options.map((option) => {
                const isChecked = option.value === value;
                return (
                    <Touchable
                        key={option.label}
                        role="radio"
                        aria-checked={isChecked}
                        onPress={() => onChange(option.value)}
                        style={[styles.segment, isChecked && tint.accent]}
                    >
                        <Text variant={isChecked ? 'action' : 'label'} tone={isChecked ? 'accent' : 'neutral'} centered>
                            {option.label}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    track: { flexDirection: 'row', flexWrap: 'wrap', padding: 2, borderWidth: 1, borderRadius: CORNER.panel },
    segment: {
        flexGrow: 1,
        minWidth: 80,
        justifyContent: 'center',
        paddingHorizontal: SPACE.sm,
        borderRadius: CORNER.control,
    },
});
