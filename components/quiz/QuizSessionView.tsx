import type { ReactElement } from 'react';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useQuizSession } from '../../hooks/useQuizSession';
import { formatCount } from '../../lib/format/numbers';
import type { QuizLength } from '../../lib/study/quizSelection';
import type { StudyScope } from '../../lib/study/studyData';
import { CardMenuButton } from '../cards/CardMenuButton';
import { ItemScrollView } from '../question/ItemScrollView';
import { navigateBack } from '../shell/navigation';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { KeyboardShortcuts } from '../ui/KeyboardShortcuts';
import { Screen } from '../ui/Screen';
import { SessionBar } from '../ui/SessionBar';
import { StatusScreen } from '../ui/StatusScreen';
import { Text } from '../ui/Text';
import { EMPTY_QUIZ_STATUS } from './emptyQuizStatus';
import { QuizQuestionView } from './QuizQuestionView';
import { QuizSummary } from './QuizSummary';

interface QuizSessionViewProps {
    scope: StudyScope;
    length: QuizLength;
}

export function QuizSessionView({ scope, length }: QuizSessionViewProps): ReactElement {
    const [{ question, answers, unansweredCardIds, hasSaveFailed }, session] = useQuizSession(scope, length);
    const hasAnswers = answers.length > 0;
    useHardwareBack(question && hasAnswers ? session.showSummary : undefined);

    if (!question) {
        return hasAnswers ? (
            <QuizSummary
                answers={answers}
                unansweredCount={unansweredCardIds.length}
                onContinue={session.showNextQuestion}
            />
        ) : (
            <StatusScreen {...EMPTY_QUIZ_STATUS}>
                <Button label="Back" onPress={navigateBack} />
            </StatusScreen>
        );
    }

    const isAnswered = question.selectedIndex !== null;
    const questionCount = answers.length + unansweredCardIds.length;
    const questionNumber = isAnswered ? answers.length : answers.length + 1;
    const header = (
        <SessionBar
            progress={answers.length / questionCount}
            status={<Text variant="action">{`${questionNumber} of ${questionCount}`}</Text>}
            onDone={hasAnswers ? session.showSummary : navigateBack}
        >
            <CardMenuButton cardId={question.card.id} />
        </SessionBar>
    );
    const footer = (
        <>
            {hasSaveFailed && (
                <Banner
                    tone="negative"
                    message="Your answer was not saved. Free up some storage and choose it again."
                />
            )}
            <Button
                label={questionNumber === questionCount ? 'See results' : 'Next'}
                disabled={!isAnswered}
                onPress={session.showNextQuestion}
            />
        </>
    );
    return (
        <Screen scrolls={false} header={header} footer={footer}>
            {/* The key starts each question at the top, with a new double-tap guard. */}
            <ItemScrollView key={question.card.id}>
                {questionNumber === 1 && questionCount < length && (
                    <Banner
                        tone="info"
                        message={`This quiz is shorter: only ${formatCount(questionCount, 'card is', 'cards are')} available.`}
                    />
                )}
                <QuizQuestionView question={question} onSelect={session.selectOption} />
            </ItemScrollView>
            <KeyboardShortcuts
                handlers={isAnswered ? { Enter: session.showNextQuestion, Space: session.showNextQuestion } : {}}
            />
        </Screen>
    );
}
