import type { ExamForm } from '../content/examTypes';

export function isFormUnlocked(form: ExamForm, isPro: boolean): boolean {
    return isPro || form.free;
}

export function sortUnlockedFirst(forms: readonly ExamForm[], isPro: boolean): ExamForm[] {
    return [...forms].sort((left, right) => Number(isFormUnlocked(right, isPro)) - Number(isFormUnlocked(left, isPro)));
}
