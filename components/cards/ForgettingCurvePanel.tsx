import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { buildForgettingCurve, type CurvePoint } from '../../lib/cardHistory/forgettingCurve';
import type { PastReview } from '../../lib/cardHistory/reviewHistory';
import { formatTimestamp } from '../../lib/format/dates';
import { formatPercent } from '../../lib/format/numbers';
import { getStudyTime } from '../../lib/scheduling/studyDay';
import { ChartFrame } from '../charts/ChartFrame';
import { layout } from '../ui/layout';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { ForgettingCurvePlot } from './ForgettingCurvePlot';

const CHART_HEIGHT = 200;

interface ForgettingCurvePanelProps {
    /** At least one review. */
    history: readonly PastReview[];
}

export function ForgettingCurvePanel({ history }: ForgettingCurvePanelProps): ReactElement {
    const { clock } = useServices();
    const [selectedPoint, setSelectedPoint] = useState<CurvePoint | null>(null);
    // The time is read once per history: a few minutes do not move the curve visibly.
    const { points, time } = useMemo(() => {
        const currentTime = getStudyTime(clock);
        return { points: buildForgettingCurve(history, currentTime.now), time: currentTime };
    }, [clock, history]);
    return (
        <Panel role="group" aria-label="Forgetting curve">
            <View style={layout.tightStack}>
                <Text variant="heading" headingLevel={2}>
                    Forgetting curve
                </Text>
                <Text
                    aria-live="polite"
                    variant={selectedPoint ? 'tag' : 'caption'}
                    tone={selectedPoint ? 'accent' : 'neutral'}
                >
                    {selectedPoint
                        ? `${formatTimestamp(selectedPoint.timestamp)}: ${formatPercent(selectedPoint.retrievability)}`
                        : 'Your chance of recall over time'}
                </Text>
            </View>
            <ChartFrame
                minHeight={CHART_HEIGHT}
                renderChart={(size) => (
                    <ForgettingCurvePlot {...size} points={points} time={time} onSelect={setSelectedPoint} />
                )}
            />
            <Text variant="caption" tone="neutral">
                Each review lifts the line. The dashed part is what happens from now on without one.
            </Text>
        </Panel>
    );
}
