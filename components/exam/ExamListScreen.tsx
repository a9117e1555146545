import { router } from 'expo-router';
import Puzzle from 'lucide-react-native/icons/puzzle';
import type { ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useOpenSitting } from '../../hooks/useOpenSitting';
import { useIsPro } from '../../hooks/useRecord';
import { useResourceStatus } from '../../hooks/useResourceStatus';
import { useProgress } from '../../hooks/useStudyData';
import { hasTakenForm, listExamResults } from '../../lib/exam/examResults';
import { sortUnlockedFirst } from '../../lib/exam/formLocks';
import { returnToTab } from '../shell/navigation';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Deferred } from '../ui/Deferred';
import { LinkRow } from '../ui/LinkRow';
import { RowGroup } from '../ui/RowGroup';
import { Screen } from '../ui/Screen';
import { Spinner } from '../ui/Spinner';
import { TitleBar } from '../ui/TitleBar';
import { getExamHref } from './examNavigation';
import { FormRow } from './FormRow';
import { OpenSittingPanel } from './OpenSittingPanel';
import { ResultRow } from './ResultRow';

/** The exam in progress, the forms and the past results. */
export function ExamListScreen(): ReactElement {
    const { value: forms, hasFailed, retryLoad } = useResourceStatus(useServices().content.examForms);
    const sitting = useOpenSitting();
    const isPro = useIsPro();
    const progress = useProgress();
    const results = listExamResults(progress);
    const header = <TitleBar title="Practice exams" />;

    if (!forms) {
        const retryAction = { label: 'Try again', onPress: retryLoad };
        return (
            <Screen header={header}>
                {hasFailed ? (
                    <Banner tone="negative" message="The exams could not be loaded." action={retryAction} />
                ) : (
                    <Spinner />
                )}
            </Screen>
        );
    }
    return (
        <Screen header={header}>
            {sitting && (
                <OpenSittingPanel sitting={sitting}>
                    <Button label="Resume" onPress={() => router.navigate(getExamHref(sitting.formId))} />
                </OpenSittingPanel>
            )}
            <RowGroup
                heading="Timed exams"
                footnote="These questions never appear in Study or Quiz, so a first attempt tests what you understand."
            >
                {sortUnlockedFirst(forms, isPro).map((form) => (
                    <FormRow key={form.id} form={form} isTaken={hasTakenForm(progress, form.id)} />
                ))}
            </RowGroup>
            <Deferred>
                <RowGroup heading="Untimed practice">
                    <LinkRow
                        icon={Puzzle}
                        title="Hands-on exercises"
                        detail="Open an objective to match, order and configure."
                        onPress={() => returnToTab('/domains')}
                    />
                </RowGroup>
                {results.length > 0 && (
                    <RowGroup heading="Your results">
                        {results.map((result) => (
                            <ResultRow key={result.id} result={result} />
                        ))}
                    </RowGroup>
                )}
            </Deferred>
        </Screen>
    );
}
