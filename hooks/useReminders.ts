import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';
import { useUserStore } from '../contexts/UserStoreContext';
import { createReminderScheduler } from '../lib/reminders/reminderScheduler';
import { useAfterLaunch } from './useAfterLaunch';

/** Keeps the scheduled reminders current. During a session, grades are not planned for until it ends. */
export function useReminders(isInSession: boolean, onTap: () => void): void {
    const { clock, content, notifications } = useServices();
    const store = useUserStore();
    const showToast = useToast();
    const [scheduler] = useState(() => createReminderScheduler(store, content.catalog, notifications));
    const wasInSession = useRef(isInSession);

    function showFailure(): void {
        showToast('Reminders could not be scheduled. Saltdeck will try again.');
    }

    const updateSchedule = useEffectEvent(() => void scheduler.updateSchedule().catch(showFailure));
    const handleDataChange = useEffectEvent(() => {
        // In the background, a change comes from sync and not from a grade.
        if (!isInSession || AppState.currentState === 'background') {
            scheduler.updateScheduleIfStale().catch(showFailure);
        }
    });
    const handleTap = useEffectEvent(onTap);
    // In a session the user is already studying, and the planned count is out of date.
    const shouldShowInForeground = useEffectEvent(() => !isInSession);

    useAfterLaunch(() => scheduler.updateSchedule().catch(showFailure));

    useEffect(() => {
        const unsubscribers = [
            store.subscribe(() => handleDataChange()),
            // The clock reports each move to the background, and each return, when the permission may have changed.
            clock.subscribe(() => updateSchedule()),
            notifications.registerHandlers({
                onTap: () => handleTap(),
                onPermissionResponse: () => updateSchedule(),
                shouldShowInForeground: () => shouldShowInForeground(),
            }),
        ];
        return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    }, [clock, notifications, store]);

    useEffect(() => {
        if (wasInSession.current) {
            handleDataChange();
        }
        wasInSession.current = isInSession;
    }, [isInSession]);
}
