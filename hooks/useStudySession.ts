import { useEffect, useState, useSyncExternalStore } from 'react';
import { useUserStore } from '../contexts/UserStoreContext';
import type { StudyScope } from '../lib/study/studyData';
import { createStudySession, type SessionState, type StudySession } from '../lib/study/studySession';
import { useCatalog } from './useContent';

/** One session for the life of the component: later changes of `scope` are ignored. */
export function useStudySession(scope: StudyScope): [SessionState, StudySession] {
    const store = useUserStore();
    const catalog = useCatalog();
    const [session] = useState(() => createStudySession(store, catalog, scope));
    useEffect(() => store.subscribe(session.refreshData), [session, store]);
    return [useSyncExternalStore(session.subscribe, session.getState), session];
}
