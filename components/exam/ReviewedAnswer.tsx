import FilePen from 'lucide-react-native/icons/file-pen';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useCatalog } from '../../hooks/useContent';
import type { ExamItem } from '../../lib/content/examTypes';
import { findById } from '../../lib/content/lookups';
import { getOutcome, type ExamAnswer } from '../../lib/exam/answers';
import { formatPercent } from '../../lib/format/numbers';
import { ItemExplanation } from '../exercise/ItemExplanation';
import { QuestionPrompt } from '../question/QuestionPrompt';
import { Badge } from '../ui/Badge';
import { layout } from '../ui/layout';
import { StatusMessage } from '../ui/StatusMessage';
import { Text } from '../ui/Text';
import { FLAGGED_LABEL, QUESTION_STATUSES } from './examLabels';

interface ReviewedAnswerProps {
    answer: ExamAnswer;
    /** Undefined when the item has changed since the exam. */
    item: ExamItem | undefined;
    seed: number;
    showsExplanation: boolean;
}

export const ReviewedAnswer = memo(function ReviewedAnswer({
    answer,
    item,
    seed,
    showsExplanation,
}: ReviewedAnswerProps): ReactElement {
    const objective = findById(useCatalog().objectives, answer.objectiveId);
    const outcome = getOutcome(answer);
    const status = QUESTION_STATUSES[outcome];
    const label = outcome === 'partial' ? `${formatPercent(answer.credit)} correct` : status.label;
    return (
        <>
            <View style={layout.wrappingRow}>
                <Badge {...status} label={label} />
                {answer.isFlagged && <Badge {...FLAGGED_LABEL} />}
                {objective && (
                    <Text variant="caption" tone="neutral" style={layout.shrink}>
                        {`${objective.id} · ${objective.title}`}
                    </Text>
                )}
            </View>
            {item ? (
                <>
                    <QuestionPrompt question={item} headingLevel={2} />
                    {showsExplanation && <ItemExplanation item={item} seed={seed} response={answer.response} />}
                </>
            ) : (
                <StatusMessage
                    icon={FilePen}
                    tone="info"
                    title="This question has changed"
                    message="You answered a different version of it, so your answer cannot be shown. Your score stays as it was."
                />
            )}
        </>
    );
});
