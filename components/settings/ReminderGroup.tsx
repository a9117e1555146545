import type { ReactElement } from 'react';
import type { SyncedSettings } from '../../lib/settings/settings';
import { DateTimeField } from '../ui/DateTimeField';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { ToggleRow } from '../ui/ToggleRow';

type ReminderSettings = Pick<SyncedSettings, 'reminderEnabled' | 'reminderTime'>;

interface ReminderGroupProps {
    settings: ReminderSettings;
    footnote?: string;
    onChange(changes: Partial<ReminderSettings>): void;
}

export function ReminderGroup({ settings, footnote, onChange }: ReminderGroupProps): ReactElement {
    return (
        <RowGroup heading="Reminder" footnote={footnote}>
            <ToggleRow
                title="Daily reminder"
                detail="Only on days when cards are due"
                value={settings.reminderEnabled}
                onChange={(reminderEnabled) => onChange({ reminderEnabled })}
            />
            {settings.reminderEnabled && (
                <Row title="Time">
                    <DateTimeField
                        label="Reminder time"
                        mode="time"
                        value={settings.reminderTime}
                        onChange={(reminderTime) => onChange({ reminderTime })}
                    />
                </Row>
            )}
        </RowGroup>
    );
}
