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

/** Switches to a tab, closing the screens pushed above the tabs. */
export function openTab(path: string): void {
    if (router.canDismiss()) {
        router.dismissTo(path);
    } else {
        router.navigate(path);
    }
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
