import { useEffect, useState, useSyncExternalStore } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useUserStore } from '../contexts/UserStoreContext';
import type { QuizLength } from '../lib/study/quizSelection';
import { createQuizSession, type QuizSession, type QuizState } from '../lib/study/quizSession';
import type { StudyScope } from '../lib/study/studyData';
import { useBank, useCatalog } from './useContent';

/** One quiz for the life of the component: later changes of `scope` and `length` are ignored. */
export function useQuizSession(scope: StudyScope, length: QuizLength): [QuizState, QuizSession] {
    const store = useUserStore();
    const { random } = useServices();
    const catalog = useCatalog();
    const bank = useBank();
    const [session] = useState(() => createQuizSession({ store, catalog, bank, scope, length, random }));
    useEffect(() => {
        // The store may have changed between the first render and this subscription.
        session.replaceInactiveCards();
        return store.subscribe(session.replaceInactiveCards);
    }, [session, store]);
    return [useSyncExternalStore(session.subscribe, session.getState), session];
}
