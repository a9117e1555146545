import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '../ui/layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { TitleBar } from '../ui/TitleBar';

const STEP_COUNT = 2;

interface PlanHeaderProps {
    stepNumber: 1 | 2;
    /** Without it, Back leaves the screen. */
    onBack?(): void;
}

export function PlanHeader({ stepNumber, onBack }: PlanHeaderProps): ReactElement {
    return (
        <>
            <TitleBar title="Exam plan" onDismiss={onBack} />
            <View style={layout.row}>
                <View style={layout.fill}>
                    <ProgressBar ratio={stepNumber / STEP_COUNT} />
                </View>
                <Text variant="tag" tone="neutral">{`Step ${stepNumber} of ${STEP_COUNT}`}</Text>
            </View>
        </>
    );
}
