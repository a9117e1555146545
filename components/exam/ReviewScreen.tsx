import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useResource } from '../../hooks/useContent';
import { useIsPro } from '../../hooks/useRecord';
import { useProgress } from '../../hooks/useStudyData';
import { findById } from '../../lib/content/lookups';
import { resolveAnswerFilter } from '../../lib/exam/answers';
import { findExamResult } from '../../lib/exam/examResults';
import { isFormUnlocked } from '../../lib/exam/formLocks';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { ExamLockedScreen } from './ExamLockedScreen';
import { ReviewView } from './ReviewView';

export function ReviewScreen(): ReactElement {
    const params = useLocalSearchParams<{ id: string; filter?: string }>();
    const forms = useResource(useServices().content.examForms);
    const result = findExamResult(useProgress(), params.id);
    const isPro = useIsPro();
    if (!result) {
        return <NotFoundScreen />;
    }
    const form = findById(forms, result.formId);
    if (form && !isFormUnlocked(form, isPro)) {
        return <ExamLockedScreen form={form} />;
    }
    const filter = resolveAnswerFilter(result.answers, params.filter);
    return <ReviewView key={`${result.id}/${filter}`} result={result} form={form} filter={filter} />;
}
