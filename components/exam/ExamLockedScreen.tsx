import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useOpenSitting } from '../../hooks/useOpenSitting';
import type { ExamForm } from '../../lib/content/examTypes';
import { navigateBack, openPaywall } from '../shell/navigation';
import { Button } from '../ui/Button';
import { StatusScreen } from '../ui/StatusScreen';

const LOCKED_MESSAGE = 'Its questions are part of the one-time unlock.';
const OPEN_SITTING_MESSAGE = 'Your answers so far are saved, and will be scored when the time is up.';

interface ExamLockedScreenProps {
    form: ExamForm;
}

/** Replaces the questions of a paid form for a free user, also after a refund in the middle of an exam. */
export function ExamLockedScreen({ form }: ExamLockedScreenProps): ReactElement {
    const isInProgress = useOpenSitting()?.formId === form.id;
    return (
        <StatusScreen
            icon={Lock}
            title={`${form.title} is locked`}
            message={isInProgress ? `${LOCKED_MESSAGE} ${OPEN_SITTING_MESSAGE}` : LOCKED_MESSAGE}
        >
            <Button label="See the unlock" onPress={openPaywall} />
            <Button variant="text" label="Back" onPress={navigateBack} />
        </StatusScreen>
    );
}
