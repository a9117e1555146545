import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useStudyTime } from '../../hooks/useStudyData';
import { formatStudyDay } from '../../lib/scheduling/studyDay';
import { Button } from '../ui/Button';
import { DateTimeField } from '../ui/DateTimeField';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';

/** The picker opens on a typical preparation time. */
const SUGGESTED_DAYS_AHEAD = 60;

interface ExamDateRowProps {
    value: string | null;
    onChange(examDate: string | null): void;
}

export function ExamDateRow({ value, onChange }: ExamDateRowProps): ReactElement {
    const { today } = useStudyTime();
    if (value === null) {
        return (
            <Row title="Exam date" detail="Optional">
                <Button
                    variant="text"
                    label="Add date"
                    onPress={() => onChange(formatStudyDay(today + SUGGESTED_DAYS_AHEAD))}
                />
            </Row>
        );
    }
    // A date that has passed stays in range: the iOS picker would otherwise show another date than the stored one.
    const todayDate = formatStudyDay(today);
    const minimum = value < todayDate ? value : todayDate;
    return (
        <Row title="Exam date">
            <DateTimeField label="Exam date" mode="date" value={value} minimum={minimum} onChange={onChange} />
            <IconButton icon={X} tone="neutral" label="Remove date" onPress={() => onChange(null)} />
        </Row>
    );
}
