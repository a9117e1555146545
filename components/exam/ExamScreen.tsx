import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useUserStore } from '../../contexts/UserStoreContext';
import { useResource } from '../../hooks/useContent';
import { useFocusedStore } from '../../hooks/useFocusedStore';
import { useIsPro } from '../../hooks/useRecord';
import type { ExamForm } from '../../lib/content/examTypes';
import { findById } from '../../lib/content/lookups';
import { isFormUnlocked } from '../../lib/exam/formLocks';
import { getOpenSitting, isSubmitted } from '../../lib/exam/sitting';
import { navigateBack } from '../shell/navigation';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { Spinner } from '../ui/Spinner';
import { ExamIntro } from './ExamIntro';
import { ExamLockedScreen } from './ExamLockedScreen';
import { replaceExamWithResult } from './examNavigation';
import { SittingView } from './SittingView';

export function ExamScreen(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const form = findById(useResource(useServices().content.examForms), id);
    const isPro = useIsPro();
    if (!form) {
        return <NotFoundScreen />;
    }
    return isFormUnlocked(form, isPro) ? <ExamFlow key={form.id} form={form} /> : <ExamLockedScreen form={form} />;
}

interface ExamFlowProps {
    form: ExamForm;
}

/** The introduction, then the sitting, until the store says that the sitting has ended. */
function ExamFlow({ form }: ExamFlowProps): ReactElement {
    const store = useUserStore();
    const [sitting, setSitting] = useState(() => getOpenSitting(store));
    const openSittingId = useFocusedStore(store.subscribe, () => getOpenSitting(store)?.id);
    if (sitting?.formId !== form.id) {
        return <ExamIntro form={form} onStarted={setSitting} />;
    }
    if (sitting.id !== openSittingId) {
        return <EndedSittingRedirect sittingId={sitting.id} />;
    }
    return <SittingView form={form} sitting={sitting} />;
}

interface EndedSittingRedirectProps {
    sittingId: string;
}

/** Opens the result of a submitted sitting, and goes back from a discarded one. */
function EndedSittingRedirect({ sittingId }: EndedSittingRedirectProps): ReactElement {
    const store = useUserStore();
    const isFocused = useIsFocused();
    useEffect(() => {
        if (!isFocused) {
            return;
        }
        if (isSubmitted(store, sittingId)) {
            replaceExamWithResult(sittingId);
        } else {
            navigateBack();
        }
    }, [isFocused, store, sittingId]);
    return <Spinner />;
}
