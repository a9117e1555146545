interface ObjectiveExercisesProps {
    objectiveId: string;
}

export function ObjectiveExercises(_props: ObjectiveExercisesProps): null {
    return null;
}
