import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import type { ExamResult } from '../../lib/exam/examResults';
import { computeScore } from '../../lib/exam/scoreBreakdown';
import { formatTimestamp } from '../../lib/format/dates';
import { formatPercent } from '../../lib/format/numbers';
import { Badge } from '../ui/Badge';
import { LinkRow } from '../ui/LinkRow';
import { Text } from '../ui/Text';
import { getResultHref } from './examNavigation';

interface ResultRowProps {
    result: ExamResult;
}

/** A past result. It opens the breakdown. */
export const ResultRow = memo(function ResultRow({ result }: ResultRowProps): ReactElement {
    return (
        <LinkRow
            title={result.formTitle}
            detail={formatTimestamp(result.finishedAt)}
            onPress={() => router.navigate(getResultHref(result.id))}
        >
            {result.attemptNumber > 1 && <Badge tone="info" label="Retake" />}
            <Text variant="action">{formatPercent(computeScore(result.answers).ratio)}</Text>
        </LinkRow>
    );
});
