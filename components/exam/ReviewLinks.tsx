import type { ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { usePreload } from '../../hooks/usePreload';
import { ANSWER_FILTERS, filterAnswerIndexes } from '../../lib/exam/answers';
import type { ExamResult } from '../../lib/exam/examResults';
import { LinkRow } from '../ui/LinkRow';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';
import { ANSWER_FILTER_LABELS } from './examLabels';
import { openReview } from './examNavigation';

interface ReviewLinksProps {
    result: ExamResult;
}

export function ReviewLinks({ result }: ReviewLinksProps): ReactElement {
    usePreload(useServices().content.examForms);
    const links = ANSWER_FILTERS.map((filter) => ({
        filter,
        count: filterAnswerIndexes(result.answers, filter).length,
    })).filter(({ count }) => count > 0);
    return (
        <RowGroup heading="Review your answers">
            {links.map(({ filter, count }) => (
                <LinkRow key={filter} {...ANSWER_FILTER_LABELS[filter]} onPress={() => openReview(result.id, filter)}>
                    <Text variant="action">{count}</Text>
                </LinkRow>
            ))}
        </RowGroup>
    );
}
