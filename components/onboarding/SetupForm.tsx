import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import type { SyncedSettings } from '../../lib/settings/settings';
import { OnboardingPace } from '../plan/OnboardingPace';
import { ExamDateRow } from '../settings/ExamDateRow';
import { NewCardLimitRow } from '../settings/NewCardLimitRow';
import { ReminderGroup } from '../settings/ReminderGroup';
import { PageTitle } from '../ui/PageTitle';
import { RowGroup } from '../ui/RowGroup';

export interface SetupFormProps {
    draft: SyncedSettings;
    onChange(changes: Partial<SyncedSettings>): void;
}

export function SetupForm({ draft, onChange }: SetupFormProps): ReactElement {
    return (
        <View style={styles.form}>
            <PageTitle title="Set your pace" subtitle="You can change all of this later in Settings." />
            <RowGroup heading="Study">
                <ExamDateRow value={draft.examDate} onChange={(examDate) => onChange({ examDate })} />
                <NewCardLimitRow value={draft.newPerDay} onChange={(newPerDay) => onChange({ newPerDay })} />
            </RowGroup>
            <OnboardingPace draft={draft} onChange={onChange} />
            <ReminderGroup
                settings={draft}
                footnote={
                    draft.reminderEnabled ? 'Next, Saltdeck asks for permission to send notifications.' : undefined
                }
                onChange={onChange}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    form: { gap: SPACE.md, paddingTop: SPACE.md },
});
