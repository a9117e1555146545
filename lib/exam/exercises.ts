import type { Exercise } from '../content/examTypes';

export function getObjectiveExercises(exercises: readonly Exercise[], objectiveId: string): Exercise[] {
    return exercises.filter((exercise) => exercise.objectiveId === objectiveId);
}

/** The exercise after `current` within its objective. */
export function findNextExercise(exercises: readonly Exercise[], current: Exercise): Exercise | undefined {
    const siblings = getObjectiveExercises(exercises, current.objectiveId);
    return siblings[siblings.indexOf(current) + 1];
}
