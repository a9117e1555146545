import { router, type Href } from 'expo-router';
import type { AnswerFilter } from '../../lib/exam/answers';

export function openExamList(): void {
    router.navigate('/exams');
}

export function getExamHref(formId: string): Href {
    return { pathname: '/exam/[id]', params: { id: formId } };
}

export function getResultHref(resultId: string): Href {
    return { pathname: '/exam-result/[id]', params: { id: resultId } };
}

export function replaceExamWithResult(resultId: string): void {
    if (router.canGoBack()) {
        // Two steps, because `dismissTo` would change the parameters of every screen beneath and re-render them.
        router.back();
        router.navigate(getResultHref(resultId));
    } else {
        router.replace(getResultHref(resultId));
    }
}

export function openReview(resultId: string, filter: AnswerFilter): void {
    router.navigate({ pathname: '/exam-review/[id]', params: { id: resultId, filter } });
}

export function openExercise(exerciseId: string): void {
    router.navigate({ pathname: '/exercise/[id]', params: { id: exerciseId } });
}
