import type { ExamForm } from '../content/examTypes';

export function isFormUnlocked(form: ExamForm, isPro: boolean): boolean {
    return isPro || form.free;
}
