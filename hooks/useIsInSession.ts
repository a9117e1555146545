import { useSegments } from 'expo-router';

const SESSION_ROUTES = ['study', 'quiz', 'exam', 'exercise'];

/** True while the user is answering questions, when background work waits. */
export function useIsInSession(): boolean {
    return SESSION_ROUTES.includes(useSegments()[0]);
}
