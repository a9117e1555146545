import { usePathname } from 'expo-router';
import { useEntitlementCheck } from '../../hooks/useEntitlementCheck';
import { useSetting } from '../../hooks/useRecord';
import { useReminders } from '../../hooks/useReminders';
import { openStudySession } from './navigation';

const SESSION_PATHS = ['/study', '/quiz'];

/** The work that belongs to no screen: reminders and the launch check for a refund. */
export function BackgroundTasks(): null {
    const isInSession = SESSION_PATHS.includes(usePathname());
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
