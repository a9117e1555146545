import type { Exercise } from '../content/examTypes';
import { createEvent } from '../journal/actions';
import type { Progress } from '../journal/progress';
import type { UserStore } from '../journal/userStore';
import type { ItemResponse } from './responses';
import { EXERCISE_RESULT_EVENT, isExerciseResultPayload, type ExerciseResultPayload } from './resultPayloads';
import { scoreResponse } from './scoring';

export function recordExerciseResult(store: UserStore, exercise: Exercise, response: ItemResponse): Promise<void> {
    const payload: ExerciseResultPayload = { exerciseId: exercise.id, credit: scoreResponse(exercise, response) };
    return store.runWrite((writer) => {
        const previousAt = store.getProgress().otherEvents.at(-1)?.at;
        return writer.appendEntries([createEvent(store, EXERCISE_RESULT_EVENT, payload, previousAt)]);
    });
}

/** The credit of each exercise's latest result, by exercise id. An event with a malformed payload is left out. */
export function getLatestExerciseCredits(progress: Progress): Map<string, number> {
    const credits = new Map<string, number>();
    for (const { type, payload } of progress.otherEvents) {
        if (type === EXERCISE_RESULT_EVENT && isExerciseResultPayload(payload)) {
            credits.set(payload.exerciseId, payload.credit);
        }
    }
    return credits;
}
