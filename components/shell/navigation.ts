import { router } from 'expo-router';
import { encodeScope } from '../../lib/study/scopeParams';
import type { StudyScope } from '../../lib/study/studyData';

/** Goes back, or to Home when the screen was opened by its address. */
export function navigateBack(): void {
    if (router.canGoBack()) {
        router.back();
    } else {
        router.replace('/');
    }
}

/** For a screen outside the tabs. Closes the screens above the tabs, or replaces one opened by its address. */
export function returnToTab(path: string): void {
    router.dismissTo(path);
}

export function openStudySession(scope: StudyScope = {}): void {
    router.navigate({ pathname: '/study', params: encodeScope(scope) });
}

export function openObjective(objectiveId: string): void {
    router.navigate(`/objective/${objectiveId}`);
}

export function openPrimer(objectiveId: string): void {
    router.navigate(`/primer/${objectiveId}`);
}

export function openPaywall(): void {
    router.navigate('/paywall');
}
