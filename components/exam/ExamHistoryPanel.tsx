import Timer from 'lucide-react-native/icons/timer';
import { memo, type ReactElement } from 'react';
import { useOpenSitting } from '../../hooks/useOpenSitting';
import { useProgress } from '../../hooks/useStudyData';
import { listExamResults } from '../../lib/exam/examResults';
import { LinkRow } from '../ui/LinkRow';
import { RowGroup } from '../ui/RowGroup';
import { openExamList } from './examNavigation';
import { ResultRow } from './ResultRow';

const ROW_COUNT = 3;

/** The latest exam results. They come from the journal alone, so no exam file is loaded. */
export const ExamHistoryPanel = memo(function ExamHistoryPanel(): ReactElement {
    const sitting = useOpenSitting();
    const results = listExamResults(useProgress());
    const emptyDetail = results.length === 0 ? 'Your scores on fresh questions will show here.' : undefined;
    return (
        <RowGroup heading="Practice exams">
            {results.slice(0, ROW_COUNT).map((result) => (
                <ResultRow key={result.id} result={result} />
            ))}
            <LinkRow
                icon={Timer}
                tone="accent"
                title={results.length === 0 && !sitting ? 'Take a practice exam' : 'All exams and results'}
                detail={sitting ? `${sitting.formTitle} is in progress.` : emptyDetail}
                onPress={openExamList}
            />
        </RowGroup>
    );
});
