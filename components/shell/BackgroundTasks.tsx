import { useEntitlementCheck } from '../../hooks/useEntitlementCheck';
import { useIsInSession } from '../../hooks/useIsInSession';
import { useSetting } from '../../hooks/useRecord';
import { useReminders } from '../../hooks/useReminders';
import { openStudySession } from './navigation';

/** The work that belongs to no screen: reminders and the launch check for a refund. */
export function BackgroundTasks(): null {
    const isInSession = useIsInSession();
    const isOnboarded = useSetting('onboarded');

    function handleReminderTap(): void {
        if (isOnboarded && !isInSession) {
            openStudySession();
        }
    }

    useReminders(isInSession, handleReminderTap);
    useEntitlementCheck();
    return null;
}
