export const FREE_FORM_ITEM_COUNT = 20;
const FREE_FORM_EXERCISE_COUNT = 2;
const PAID_FORM_EXERCISE_COUNT = 5;

/** Like the real exam, a form opens with its hands-on exercises. */
export function getOpeningExerciseCount(form: { free: boolean }): number {
    return form.free ? FREE_FORM_EXERCISE_COUNT : PAID_FORM_EXERCISE_COUNT;
}
