import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState, type ReactElement } from 'react';
import { useHasPainted } from '../../hooks/useHasPainted';
import type { ExamForm } from '../../lib/content/examTypes';
import { filterAnswerIndexes, getOutcome, type AnswerFilter } from '../../lib/exam/answers';
import type { ExamResult } from '../../lib/exam/examResults';
import { findItemByFingerprint } from '../../lib/exam/fingerprint';
import { ItemScrollView } from '../question/ItemScrollView';
import { navigateBack } from '../shell/navigation';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { Screen } from '../ui/Screen';
import { Sheet } from '../ui/Sheet';
import { TitleBar } from '../ui/TitleBar';
import { ANSWER_FILTER_LABELS } from './examLabels';
import { Pager } from './Pager';
import { QuestionGrid } from './QuestionGrid';
import { ReviewedAnswer } from './ReviewedAnswer';

interface ReviewViewProps {
    result: ExamResult;
    /** Undefined when this version's content lacks the result's form. */
    form: ExamForm | undefined;
    /** It must match at least one answer. */
    filter: AnswerFilter;
}

/** The explained answers of a result, one at a time. */
export function ReviewView({ result, form, filter }: ReviewViewProps): ReactElement {
    const itemIndexes = filterAnswerIndexes(result.answers, filter);
    const [itemIndex, setItemIndex] = useState(itemIndexes[0]);
    const [isGridOpen, setIsGridOpen] = useState(false);
    const hasPainted = useHasPainted();
    const position = itemIndexes.indexOf(itemIndex);
    const answer = result.answers[itemIndex];
    const item = form && findItemByFingerprint(form, answer.fingerprint);
    const gridTitle = ANSWER_FILTER_LABELS[filter].title;
    const cells = itemIndexes.map((index) => ({
        itemIndex: index,
        status: getOutcome(result.answers[index]),
        isFlagged: result.answers[index].isFlagged,
    }));

    function selectItem(selectedIndex: number): void {
        setItemIndex(selectedIndex);
        setIsGridOpen(false);
    }

    const header = (
        <>
            <TitleBar
                title={`Question ${itemIndex + 1}`}
                trailing={<IconButton icon={LayoutGrid} label={gridTitle} onPress={() => setIsGridOpen(true)} />}
            />
            <ProgressBar ratio={(position + 1) / itemIndexes.length} label="Review progress" />
        </>
    );
    const footer = (
        <Pager
            position={position}
            pageCount={itemIndexes.length}
            finishLabel="Done"
            onMove={(nextPosition) => setItemIndex(itemIndexes[nextPosition])}
            onFinish={navigateBack}
        />
    );
    return (
        <Screen scrolls={false} header={header} footer={footer}>
            <ItemScrollView key={itemIndex}>
                <ReviewedAnswer answer={answer} item={item} seed={result.seed} showsExplanation={hasPainted} />
            </ItemScrollView>
            {isGridOpen && (
                <Sheet title={gridTitle} onClose={() => setIsGridOpen(false)}>
                    <QuestionGrid cells={cells} currentIndex={itemIndex} onSelect={selectItem} />
                </Sheet>
            )}
        </Screen>
    );
}
