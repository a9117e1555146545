import type { ReactElement } from 'react';
import { useEditableSettings } from '../../hooks/useEditableSettings';
import { openPlan } from '../plan/openPlan';
import { LinkRow } from '../ui/LinkRow';
import { RowGroup } from '../ui/RowGroup';
import { ExamDateRow } from './ExamDateRow';
import { NewCardLimitRow } from './NewCardLimitRow';
import { RetentionRow } from './RetentionRow';

export function StudySection(): ReactElement {
    const [settings, editSettings] = useEditableSettings();
    return (
        <RowGroup
            heading="Study"
            footnote="Retention is your chance of recalling a card when it returns. A higher value means more reviews. It applies from each card’s next review."
        >
            <ExamDateRow value={settings.examDate} onChange={(examDate) => editSettings({ examDate })} />
            <LinkRow title="Exam plan" detail="Find the pace that fits your time" onPress={openPlan} />
            <NewCardLimitRow value={settings.newPerDay} onChange={(newPerDay) => editSettings({ newPerDay })} />
            <RetentionRow
                value={settings.desiredRetention}
                onChange={(desiredRetention) => editSettings({ desiredRetention })}
            />
        </RowGroup>
    );
}
