import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useResource } from '../../hooks/useContent';
import { findById } from '../../lib/content/lookups';
import { findNextExercise } from '../../lib/exam/exercises';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { ObjectiveGate } from '../shell/ObjectiveGate';
import { ExerciseAttempt } from './ExerciseAttempt';

export function ExerciseScreen(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const exercises = useResource(useServices().content.exercises);
    const [attemptNumber, setAttemptNumber] = useState(1);
    const exercise = findById(exercises, id);
    if (!exercise) {
        return <NotFoundScreen />;
    }
    return (
        <ObjectiveGate objectiveId={exercise.objectiveId}>
            <ExerciseAttempt
                key={`${exercise.id}/${attemptNumber}`}
                exercise={exercise}
                nextExerciseId={findNextExercise(exercises, exercise)?.id}
                onRestart={() => setAttemptNumber(attemptNumber + 1)}
            />
        </ObjectiveGate>
    );
}
