import { useDeferredValue, type ReactElement } from 'react';
import { SyncSection } from '../sync/SyncSection';
import { PageTitle } from '../ui/PageTitle';
import { Screen } from '../ui/Screen';
import { AboutSection } from './AboutSection';
import { AppearanceSection } from './AppearanceSection';
import { DataSection } from './DataSection';
import { PurchaseSection } from './PurchaseSection';
import { ReminderSection } from './ReminderSection';
import { StudySection } from './StudySection';

export function SettingsScreen(): ReactElement {
    const hasPainted = useDeferredValue(true, false);
    return (
        <Screen>
            <PageTitle title="Settings" />
            <StudySection />
            <ReminderSection />
            <SyncSection />
            {hasPainted && (
                <>
                    <AppearanceSection />
                    <PurchaseSection />
                    <DataSection />
                    <AboutSection />
                </>
            )}
        </Screen>
    );
}
