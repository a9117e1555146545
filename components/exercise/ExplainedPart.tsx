import Check from 'lucide-react-native/icons/check';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/theme';
import { useColorStyles } from '../../hooks/useColorStyles';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

const VERDICTS = {
    correct: { tone: 'positive', icon: Check, label: 'Correct' },
    incorrect: { tone: 'negative', icon: X, label: 'Incorrect' },
    expected: { tone: 'positive', icon: CornerDownRight, label: 'The correct answer' },
} as const;

interface ExplainedPartProps {
    text: string;
    note: string;
    /** Verdict lines. */
    children: ReactNode;
}

/** One blank, step or option after the answer is locked. */
export function ExplainedPart({ text, note, children }: ExplainedPartProps): ReactElement {
    return (
        <View style={styles.part}>
            <Text variant="label">{text}</Text>
            {children}
            <Text tone="neutral">{note}</Text>
        </View>
    );
}

interface VerdictLineProps {
    /** `expected` is the correct value of a part that the user got wrong. */
    verdict: keyof typeof VERDICTS;
    text: string;
}

export function VerdictLine({ verdict, text }: VerdictLineProps): ReactElement {
    const { tone, icon, label } = VERDICTS[verdict];
    const { tint } = useColorStyles();
    return (
        <View accessible role="group" aria-label={`${label}: ${text}`} style={[layout.row, styles.verdict, tint[tone]]}>
            <Icon glyph={icon} size="small" tone={tone} />
            <Text variant="label" tone={tone} style={layout.shrink}>
                {text}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    part: { gap: SPACE.sm },
    verdict: {
        alignSelf: 'flex-start',
        maxWidth: '100%',
        paddingHorizontal: SPACE.sm,
        paddingVertical: SPACE.xs,
        borderRadius: CORNER.control,
    },
});
