import type { ReactElement } from 'react';
import { useRecord } from '../../hooks/useRecord';
import type { RestorePreview } from '../../lib/backup/backupActions';
import { formatLocalValue } from '../../lib/format/dates';
import { formatPercent } from '../../lib/format/numbers';
import { SETTINGS_RECORD, type SyncedSettings } from '../../lib/settings/settings';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { ToggleRow } from '../ui/ToggleRow';

const FIELD_FORMATS: Record<keyof SyncedSettings, { title: string; formatValue(settings: SyncedSettings): string }> = {
    newPerDay: { title: 'New cards a day', formatValue: ({ newPerDay }) => String(newPerDay) },
    desiredRetention: {
        title: 'Desired retention',
        formatValue: ({ desiredRetention }) => formatPercent(desiredRetention),
    },
    reminderEnabled: {
        title: 'Daily reminder',
        formatValue: ({ reminderEnabled }) => (reminderEnabled ? 'on' : 'off'),
    },
    reminderTime: { title: 'Reminder time', formatValue: ({ reminderTime }) => formatLocalValue('time', reminderTime) },
    examDate: {
        title: 'Exam date',
        formatValue: ({ examDate }) => (examDate === null ? 'not set' : formatLocalValue('date', examDate)),
    },
};

interface SettingsChangesGroupProps {
    preview: RestorePreview;
    isIncluded: boolean;
    disabled: boolean;
    onChange(isIncluded: boolean): void;
}

/** Says what the restore does to each setting that differs, and lets the user keep this device's. */
export function SettingsChangesGroup({
    preview,
    isIncluded,
    disabled,
    onChange,
}: SettingsChangesGroupProps): ReactElement {
    const currentSettings = useRecord(SETTINGS_RECORD);
    if (preview.settingsFields.length === 0) {
        return (
            <RowGroup heading="Settings">
                <Row title="No change" detail="The backup has the same settings as this device" />
            </RowGroup>
        );
    }
    return (
        <RowGroup heading="Settings">
            <ToggleRow title="Use the backup’s settings" value={isIncluded} disabled={disabled} onChange={onChange} />
            {preview.settingsFields.map((field) => {
                const { title, formatValue } = FIELD_FORMATS[field];
                const [current, restored] = [currentSettings, preview.settings].map(formatValue);
                const detail = isIncluded ? `Changes to ${restored} (now ${current})` : `Stays ${current}`;
                return <Row key={field} title={title} detail={detail} />;
            })}
        </RowGroup>
    );
}
