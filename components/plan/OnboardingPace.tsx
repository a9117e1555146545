import type { ReactElement } from 'react';
import { useStudyTime } from '../../hooks/useStudyData';
import { countDaysUntilExam } from '../../lib/exam/countdown';
import type { SyncedSettings } from '../../lib/settings/settings';
import { Banner } from '../ui/Banner';
import { SuggestedPacePanel } from './SuggestedPacePanel';

interface OnboardingPaceProps {
    draft: SyncedSettings;
    onChange(changes: Partial<SyncedSettings>): void;
}

/** The pace that the draft's exam date needs. */
export function OnboardingPace({ draft, onChange }: OnboardingPaceProps): ReactElement | null {
    const daysUntilExam = countDaysUntilExam(draft.examDate, useStudyTime().today);
    if (daysUntilExam === null) {
        return null;
    }
    if (daysUntilExam === 0) {
        return <Banner tone="info" message="That date is today, so there is no pace to set. Good luck." />;
    }
    if (daysUntilExam < 0) {
        return <Banner tone="caution" message="That date has passed. Choose a later one to see the pace it needs." />;
    }
    return (
        <SuggestedPacePanel
            dayCount={daysUntilExam}
            currentNewPerDay={draft.newPerDay}
            onAdopt={(newPerDay) => onChange({ newPerDay })}
        />
    );
}
