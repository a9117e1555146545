import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useBank } from '../../hooks/useContent';
import { useStudySession } from '../../hooks/useStudySession';
import { getCard } from '../../lib/content/lookups';
import { isObjectiveStarted } from '../../lib/insights/mastery';
import { GRADES, type Grade } from '../../lib/scheduling/grade';
import { getStateName } from '../../lib/scheduling/scheduler';
import type { StudyScope } from '../../lib/study/studyData';
import { CardMenuButton } from '../cards/CardMenuButton';
import { navigateBack } from '../shell/navigation';
import { Banner } from '../ui/Banner';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import { IconButton } from '../ui/IconButton';
import { KeyboardShortcuts } from '../ui/KeyboardShortcuts';
import { Screen } from '../ui/Screen';
import { SessionBar } from '../ui/SessionBar';
import { FirstCardPrimerLink } from './FirstCardPrimerLink';
import { Flashcard } from './Flashcard';
import { GradeBar, RevealButton } from './GradeBar';
import { RemainingCounts } from './RemainingCounts';
import { StudyCard } from './StudyCard';
import { StudySummary } from './StudySummary';

interface StudySessionViewProps {
    scope: StudyScope;
}

export function StudySessionView({ scope }: StudySessionViewProps): ReactElement {
    const bank = useBank();
    const [{ data, cardId, isRevealed, remaining, logs, failedWrite }, session] = useStudySession(scope);

    function gradeCard(grade: Grade): void {
        if (cardId !== null && isRevealed) {
            void impactAsync(ImpactFeedbackStyle.Light);
            void session.gradeCard(grade);
        }
    }

    const gradeShortcuts = Object.fromEntries(GRADES.map((grade) => [grade, () => gradeCard(grade)]));
    const shortcuts = (
        <KeyboardShortcuts
            handlers={{ ...gradeShortcuts, Space: session.revealAnswer, 'Mod+z': session.undoLastGrade }}
        />
    );
    const failureBanner = failedWrite && (
        <Banner tone="negative" message={`Your ${failedWrite} was not saved. Free up some storage and try it again.`} />
    );

    if (cardId === null) {
        return (
            <StudySummary
                sessionData={data}
                scope={scope}
                logs={logs}
                onContinue={session.showNextCard}
                onUndo={session.undoLastGrade}
            >
                {failureBanner}
                {shortcuts}
            </StudySummary>
        );
    }

    const card = getCard(bank, cardId);
    const cardKey = `${logs.length}/${cardId}`;
    const stateName = getStateName(data.progress.cardStates.get(cardId));
    const isObjectiveUnstarted = !isObjectiveStarted(data.catalog, data.progress, card.objectiveId);
    const header = (
        <SessionBar
            progress={logs.length / (logs.length + remaining.new + remaining.learning + remaining.review || 1)}
            status={<RemainingCounts counts={remaining} />}
            onDone={logs.length > 0 ? session.showSummary : navigateBack}
        >
            <IconButton
                icon={Undo2}
                label="Undo last grade"
                disabled={logs.length === 0}
                onPress={session.undoLastGrade}
            />
            <CardMenuButton cardId={cardId} />
        </SessionBar>
    );
    const footer = (
        <DoubleTapGuard key={`${cardKey}/${isRevealed}`}>
            {failureBanner}
            {isRevealed ? (
                <GradeBar cardId={cardId} onGrade={gradeCard} />
            ) : (
                <RevealButton onPress={session.revealAnswer} />
            )}
        </DoubleTapGuard>
    );
    return (
        <Screen scrolls={false} header={header} footer={footer}>
            <StudyCard
                resetKey={cardKey}
                isRevealed={isRevealed}
                onReveal={session.revealAnswer}
                onGrade={gradeCard}
                footer={isObjectiveUnstarted && <FirstCardPrimerLink objectiveId={card.objectiveId} />}
            >
                <Flashcard card={card} stateName={stateName} isRevealed={isRevealed} />
            </StudyCard>
            {shortcuts}
        </Screen>
    );
}
