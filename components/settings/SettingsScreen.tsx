import type { ReactElement } from 'react';
import { SyncSection } from '../sync/SyncSection';
import { Deferred } from '../ui/Deferred';
import { PageTitle } from '../ui/PageTitle';
import { Screen } from '../ui/Screen';
import { AboutSection } from './AboutSection';
import { AppearanceSection } from './AppearanceSection';
import { DataSection } from './DataSection';
import { PurchaseSection } from './PurchaseSection';
import { ReminderSection } from './ReminderSection';
import { StudySection } from './StudySection';

export function SettingsScreen(): ReactElement {
    return (
        <Screen>
            <PageTitle title="Settings" />
            <StudySection />
            <ReminderSection />
            <Deferred>
                <SyncSection />
                <AppearanceSection />
                <PurchaseSection />
                <DataSection />
                <AboutSection />
            </Deferred>
        </Screen>
    );
}
