import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ReportDraft } from '../../hooks/useReportDraft';
import type { Card } from '../../lib/content/types';
import { MAX_REPORT_NOTE_LENGTH, REPORT_REASON_LABELS, REPORT_REASONS } from '../../lib/reports/reports';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Input } from '../ui/Input';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

interface ReportFormProps {
    card: Card;
    draft: ReportDraft;
}

/** Short enough to fit above a phone's keyboard. */
export function ReportForm({ card, draft }: ReportFormProps): ReactElement {
    return (
        <>
            <Text tone="neutral" numberOfLines={2}>
                {card.prompt}
            </Text>
            <View>
                <Text variant="label">Reason</Text>
                <View role="radiogroup" aria-label="Reason" style={layout.wrappingRow}>
                    {REPORT_REASONS.map((reason) => (
                        <Chip
                            key={reason}
                            role="radio"
                            label={REPORT_REASON_LABELS[reason]}
                            isSelected={reason === draft.reason}
                            onPress={() => draft.setReason(reason)}
                        />
                    ))}
                </View>
                {draft.saveStatus === 'invalid' && draft.reason === null && (
                    <Text role="alert" variant="caption" tone="negative">
                        Choose a reason.
                    </Text>
                )}
            </View>
            <Input
                multiline
                label="Note (optional)"
                placeholder="What should the card say instead?"
                hint={`${draft.note.length} of ${MAX_REPORT_NOTE_LENGTH} characters`}
                maxLength={MAX_REPORT_NOTE_LENGTH}
                value={draft.note}
                onChangeText={draft.setNote}
            />
            {draft.saveStatus === 'failed' && (
                <Banner tone="negative" message="Your report was not saved. Free up some storage and try again." />
            )}
            <Button label="Save report" busy={draft.saveStatus === 'saving'} onPress={draft.saveDraft} />
        </>
    );
}
