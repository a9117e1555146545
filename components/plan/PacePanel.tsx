import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { summarizePace } from '../../lib/plan/paceMessages';
import { findActivePlan, findPlanUpdateReason, type PlanUpdateReason } from '../../lib/plan/studyPlan';
import type { StudyData } from '../../lib/study/studyData';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { openPlan } from './openPlan';
import { PaceBadge } from './PaceBadge';

const UPDATE_PROMPTS: Record<PlanUpdateReason, string> = {
    examMoved: 'Update your plan for your new exam date',
    domainsUnlocked: 'Update your plan to cover every domain',
    speedChanged: 'Update your plan to match your speed',
    intervalElapsed: 'Update your plan with your latest answers',
};

interface PacePanelProps {
    data: StudyData;
}

/** Whether the current pace finishes in time. It opens the plan. */
export function PacePanel({ data }: PacePanelProps): ReactElement {
    const { status, message } = summarizePace(data);
    const planStatus = describePlanStatus(data);
    const trailing = (
        <View style={layout.row}>
            <PaceBadge status={status} />
            <Icon glyph={ChevronRight} />
        </View>
    );
    return (
        <Touchable onPress={openPlan}>
            <Panel title="Exam plan" trailing={trailing}>
                <Text tone="neutral">{message}</Text>
                {planStatus !== null && (
                    <Text variant="label" tone="accent">
                        {planStatus}
                    </Text>
                )}
            </Panel>
        </Touchable>
    );
}

function describePlanStatus(data: StudyData): string | null {
    const updateReason = findPlanUpdateReason(data);
    if (updateReason) {
        return UPDATE_PROMPTS[updateReason];
    }
    const plan = findActivePlan(data);
    return plan && `Your plan: ${plan.minutesPerDay} minutes a day`;
}
