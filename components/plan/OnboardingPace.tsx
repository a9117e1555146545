import type { SyncedSettings } from '../../lib/settings/settings';

interface OnboardingPaceProps {
    draft: SyncedSettings;
    onChange(changes: Partial<SyncedSettings>): void;
}

export function OnboardingPace(_props: OnboardingPaceProps): null {
    return null;
}
