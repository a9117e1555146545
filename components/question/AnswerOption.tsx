import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/theme';
import { useSurfaceColors } from '../../hooks/useSurfaceColors';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable, type TouchableProps } from '../ui/Touchable';

const VERDICTS = {
    correct: { tone: 'positive', icon: Check, label: 'Correct answer' },
    incorrect: { tone: 'negative', icon: X, label: 'Your answer, incorrect' },
} as const;

export type Verdict = keyof typeof VERDICTS;

interface AnswerOptionProps extends Omit<TouchableProps, 'children'> {
    text: string;
    isSelected?: boolean;
    /** A marker before the text, such as a radio icon or a step number. */
    leading?: ReactNode;
}

/** An option that can still be chosen. */
export function AnswerOption({ text, isSelected = false, leading, ...props }: AnswerOptionProps): ReactElement {
    const colors = useSurfaceColors(isSelected ? 'accent' : undefined);
    return (
        <Touchable {...props} style={[styles.option, layout.row, colors]}>
            {leading}
            <Text variant="label" style={layout.fill}>
                {text}
            </Text>
        </Touchable>
    );
}

interface ExplainedOptionProps {
    text: string;
    note: string;
    /** Undefined for a wrong option that the user did not choose. */
    verdict?: Verdict;
}

/** An option after the answer is locked, with the reason that it is right or wrong. */
export function ExplainedOption({ text, note, verdict }: ExplainedOptionProps): ReactElement {
    const marker = verdict && VERDICTS[verdict];
    const colors = useSurfaceColors(marker?.tone);
    return (
        <View testID={verdict && `option-${verdict}`} style={[styles.option, layout.tightStack, colors]}>
            <View style={layout.row}>
                <Text variant="action" tone={marker?.tone} style={layout.fill}>
                    {text}
                </Text>
                {marker && (
                    <View accessible role="img" aria-label={marker.label}>
                        <Icon glyph={marker.icon} tone={marker.tone} />
                    </View>
                )}
            </View>
            <Text tone={marker ? undefined : 'neutral'}>{note}</Text>
        </View>
    );
}

const styles = StyleSheet.create({
    option: { borderWidth: 1, borderRadius: CORNER.panel, padding: SPACE.lg },
});
