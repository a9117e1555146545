import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useUserStore } from '../../contexts/UserStoreContext';
import { useHasPainted } from '../../hooks/useHasPainted';
import type { Exercise } from '../../lib/content/examTypes';
import { createShuffleSeed } from '../../lib/exam/displayOrder';
import { recordExerciseResult } from '../../lib/exam/exerciseResults';
import { EMPTY_RESPONSE } from '../../lib/exam/responses';
import { countCorrectParts, countEmptyParts, getAnswerKey } from '../../lib/exam/scoring';
import { ItemScrollView } from '../question/ItemScrollView';
import { QuestionPrompt } from '../question/QuestionPrompt';
import { navigateBack } from '../shell/navigation';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { TitleBar } from '../ui/TitleBar';
import { ItemExplanation } from './ItemExplanation';
import { ItemInput } from './ItemInput';

interface ExerciseAttemptProps {
    exercise: Exercise;
    nextExerciseId: string | undefined;
    onRestart(): void;
}

/** One try at an exercise: answering, then the score and the explanations. */
export function ExerciseAttempt({ exercise, nextExerciseId, onRestart }: ExerciseAttemptProps): ReactElement {
    const store = useUserStore();
    const { random } = useServices();
    const [seed] = useState(() => createShuffleSeed(random));
    const [response, setResponse] = useState(EMPTY_RESPONSE);
    const [phase, setPhase] = useState<'answering' | 'checked'>('answering');
    const [hasSaveFailed, setHasSaveFailed] = useState(false);
    const hasPainted = useHasPainted();
    const header = <TitleBar title="Exercise" dismissIcon="close" />;
    const question = (
        <>
            <Text variant="action" tone="accent">
                {exercise.title}
            </Text>
            <QuestionPrompt question={exercise} headingLevel={2} />
        </>
    );

    function saveResult(): void {
        setHasSaveFailed(false);
        recordExerciseResult(store, exercise, response).catch(() => setHasSaveFailed(true));
    }

    function checkAnswers(): void {
        setPhase('checked');
        saveResult();
    }

    if (phase === 'answering') {
        const emptyCount = countEmptyParts(exercise, response);
        const label = emptyCount > 0 ? `${emptyCount} more to go` : 'Check answers';
        const checkButton = <Button label={label} disabled={emptyCount > 0} onPress={checkAnswers} />;
        return (
            <Screen scrolls={false} header={header} footer={checkButton}>
                <ItemScrollView key={phase}>
                    {question}
                    {hasPainted && <ItemInput item={exercise} seed={seed} response={response} onChange={setResponse} />}
                </ItemScrollView>
            </Screen>
        );
    }

    const correctCount = countCorrectParts(exercise, response);
    const partCount = getAnswerKey(exercise).length;
    const footer = (
        <DoubleTapGuard>
            <ButtonRow>
                <Button variant="outlined" label="Try again" onPress={onRestart} />
                {nextExerciseId ? (
                    <Button label="Next exercise" onPress={() => router.setParams({ id: nextExerciseId })} />
                ) : (
                    <Button label="Done" onPress={navigateBack} />
                )}
            </ButtonRow>
        </DoubleTapGuard>
    );
    return (
        <Screen scrolls={false} header={header} footer={footer}>
            <ItemScrollView key={phase}>
                <Banner
                    tone={correctCount === partCount ? 'positive' : 'caution'}
                    message={`${correctCount} of ${partCount} correct. Each part is explained below.`}
                />
                {hasSaveFailed && (
                    <Banner
                        tone="negative"
                        message="Your score was not saved. Free up some storage, then save it again."
                        action={{ label: 'Save again', onPress: saveResult }}
                    />
                )}
                {question}
                <ItemExplanation item={exercise} seed={seed} response={response} />
            </ItemScrollView>
        </Screen>
    );
}
