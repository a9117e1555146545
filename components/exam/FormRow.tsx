import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactElement } from 'react';
import { useIsPro } from '../../hooks/useRecord';
import type { ExamForm } from '../../lib/content/examTypes';
import { isFormUnlocked } from '../../lib/exam/formLocks';
import { formatCount } from '../../lib/format/numbers';
import { openPaywall } from '../shell/navigation';
import { Badge } from '../ui/Badge';
import { LinkRow } from '../ui/LinkRow';
import { getExamHref } from './examNavigation';

interface FormRowProps {
    form: ExamForm;
    isTaken: boolean;
}

/** An exam form. A locked one opens the Paywall. */
export const FormRow = memo(function FormRow({ form, isTaken }: FormRowProps): ReactElement {
    const isPro = useIsPro();
    const detail = `${formatCount(form.items.length, 'question')} · ${form.durationMinutes} min`;
    if (!isFormUnlocked(form, isPro)) {
        const label = `${form.title}, locked`;
        return <LinkRow title={form.title} detail={detail} label={label} trailingIcon={Lock} onPress={openPaywall} />;
    }
    return (
        <LinkRow title={form.title} detail={detail} onPress={() => router.navigate(getExamHref(form.id))}>
            {isTaken ? <Badge label="Taken" /> : !isPro && <Badge tone="positive" label="Free" />}
        </LinkRow>
    );
});
