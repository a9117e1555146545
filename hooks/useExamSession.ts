import { useEffect, useState, useSyncExternalStore } from 'react';
import { useUserStore } from '../contexts/UserStoreContext';
import type { ExamForm } from '../lib/content/examTypes';
import { createExamSession, type ExamSession, type ExamSessionState } from '../lib/exam/examSession';
import type { Sitting } from '../lib/exam/sitting';
import { useClockTicks } from './useClockTicks';

/** Shorter than a second, so that the countdown never skips one. */
const TICK_INTERVAL_MS = 500;

/** One session for the life of the component: later changes of `sitting` are ignored. */
export function useExamSession(form: ExamForm, sitting: Sitting): [ExamSessionState, ExamSession] {
    const store = useUserStore();
    const [session] = useState(() => createExamSession(store, form, sitting));

    useClockTicks(TICK_INTERVAL_MS, session.checkDeadline);

    // Entering and leaving both store a clock reading, and leaving repeats a save that failed.
    useEffect(() => {
        void session.saveAnswers();
        return () => void session.saveAnswers();
    }, [session]);

    return [useSyncExternalStore(session.subscribe, session.getState), session];
}
