import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStudyTime } from '../../hooks/useStudyData';
import { describeDue, describeRecall, formatDueDate } from '../../lib/cardHistory/descriptions';
import { hasFrequentLapses } from '../../lib/cardHistory/lapses';
import { formatNumber, formatPercent } from '../../lib/format/numbers';
import { getRetrievabilityAt, type CardState } from '../../lib/scheduling/scheduler';
import { Banner } from '../ui/Banner';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Metric, MetricRow } from '../ui/Metric';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

interface MemoryPanelProps {
    cardState: CardState;
    isSuspended: boolean;
}

export function MemoryPanel({ cardState, isSuspended }: MemoryPanelProps): ReactElement {
    const time = useStudyTime();
    return (
        <Panel title="Your memory">
            <MetricRow>
                <Metric
                    label="Chance of recall"
                    tone="accent"
                    value={formatPercent(getRetrievabilityAt(cardState, time.now))}
                />
                <Metric label={cardState.reps === 1 ? 'Review' : 'Reviews'} value={formatNumber(cardState.reps)} />
                <Metric
                    label={cardState.lapses === 1 ? 'Time forgotten' : 'Times forgotten'}
                    value={formatNumber(cardState.lapses)}
                />
            </MetricRow>
            <Text tone="neutral">{describeRecall(cardState, time.now)}</Text>
            {hasFrequentLapses(cardState) && (
                <Banner
                    tone="caution"
                    message="This card keeps slipping. Reading the primer may help more than another review."
                />
            )}
            <Divider />
            <View style={layout.row}>
                <Icon glyph={isSuspended ? CirclePause : CalendarClock} />
                <View style={[layout.spreadRow, layout.fill]}>
                    <Text variant="label">
                        {isSuspended ? 'Not due while suspended' : describeDue(cardState, time)}
                    </Text>
                    {!isSuspended && <Text tone="neutral">{formatDueDate(cardState)}</Text>}
                </View>
            </View>
        </Panel>
    );
}
