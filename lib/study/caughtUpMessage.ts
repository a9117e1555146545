import { formatTimeUntil } from '../format/durations';
import { formatCount } from '../format/numbers';
import { getUnseenCards } from './activeCards';
import { findNextDue } from './queue';
import type { StudyData, StudyScope } from './studyData';

/** Says what comes next once the queue is empty. */
export function getCaughtUpMessage(data: StudyData, scope?: StudyScope): string {
    const nextDue = findNextDue(data, scope);
    if (nextDue) {
        return `${formatCount(nextDue.cardCount, 'card returns', 'cards return')} ${formatTimeUntil(nextDue.due, data.time)}.`;
    }
    if (getUnseenCards(data, scope).length === 0) {
        return 'There are no cards to study here. Suspended and locked cards are left out.';
    }
    return data.settings.newPerDay === 0
        ? 'New cards are paused. Raise your daily limit in Settings to start some.'
        : 'You have reached today’s new-card limit. More arrive tomorrow, or you can raise it in Settings.';
}
