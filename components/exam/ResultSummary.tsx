import type { ReactElement } from 'react';
import type { ExamResult } from '../../lib/exam/examResults';
import { computeScore, formatPoints } from '../../lib/exam/scoreBreakdown';
import { formatTimestamp } from '../../lib/format/dates';
import { formatDuration } from '../../lib/format/durations';
import { formatPercent } from '../../lib/format/numbers';
import { Badge } from '../ui/Badge';
import { Metric, MetricRow } from '../ui/Metric';
import { Panel } from '../ui/Panel';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

const SCORE_NOTE = 'The real exam is scored differently, so this percentage does not predict a pass.';
const RETAKE_NOTE = 'You had seen these questions before, which tends to raise a score.';

interface ResultSummaryProps {
    result: ExamResult;
}

/** The overall percentage. It is never colored as a pass or a fail. */
export function ResultSummary({ result }: ResultSummaryProps): ReactElement {
    const score = computeScore(result.answers);
    const retakeNumber = result.attemptNumber - 1;
    const badge =
        retakeNumber > 0 ? <Badge tone="info" label={`Retake ${retakeNumber}`} /> : <Badge label="First attempt" />;
    return (
        <Panel title="Your result" trailing={badge}>
            <MetricRow>
                <Metric value={formatPercent(score.ratio)} label="Score" tone="accent" />
                <Metric value={formatDuration(result.elapsedMs)} label="Time used" />
            </MetricRow>
            <ProgressBar ratio={score.ratio} />
            <Text>{`${formatPoints(score)} · ${formatTimestamp(result.finishedAt)}`}</Text>
            <Text variant="caption" tone="neutral">
                {retakeNumber > 0 ? `${RETAKE_NOTE} ${SCORE_NOTE}` : SCORE_NOTE}
            </Text>
        </Panel>
    );
}
