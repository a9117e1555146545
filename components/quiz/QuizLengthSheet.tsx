import type { ReactElement } from 'react';
import { useStudyData } from '../../hooks/useStudyData';
import { formatCount } from '../../lib/format/numbers';
import { getActiveCards, getDueSeenCards } from '../../lib/study/activeCards';
import { QUIZ_LENGTHS, type QuizLength } from '../../lib/study/quizSelection';
import { type StudyScope } from '../../lib/study/studyData';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import { LinkRow } from '../ui/LinkRow';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { StatusMessage } from '../ui/StatusMessage';
import { EMPTY_QUIZ_STATUS } from './emptyQuizStatus';

interface QuizLengthSheetProps {
    scope: StudyScope;
    onSelect(length: QuizLength): void;
    onClose(): void;
}

export function QuizLengthSheet({ scope, onSelect, onClose }: QuizLengthSheetProps): ReactElement {
    const data = useStudyData();
    const availableCount = getActiveCards(data, scope).length;
    const dueCount = getDueSeenCards(data, scope).length;

    function describeLength(length: QuizLength): string | undefined {
        if (availableCount < length) {
            return `Only ${formatCount(availableCount, 'card')} available`;
        }
        return dueCount > 0 ? `Includes ${formatCount(Math.min(dueCount, length), 'due card')}` : undefined;
    }

    return (
        <Sheet title="Start a quiz" onClose={onClose}>
            {availableCount === 0 ? (
                <StatusMessage {...EMPTY_QUIZ_STATUS} />
            ) : (
                <DoubleTapGuard>
                    <RowGroup footnote="Due cards come first, then your weak spots. Each answer counts as a review.">
                        {QUIZ_LENGTHS.map((length) => (
                            <LinkRow
                                key={length}
                                title={`${length} questions`}
                                detail={describeLength(length)}
                                onPress={() => onSelect(length)}
                            />
                        ))}
                    </RowGroup>
                </DoubleTapGuard>
            )}
        </Sheet>
    );
}
