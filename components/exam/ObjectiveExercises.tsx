import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Table from 'lucide-react-native/icons/table';
import { memo, type ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useResourceStatus } from '../../hooks/useResourceStatus';
import { useProgress } from '../../hooks/useStudyData';
import type { Exercise } from '../../lib/content/examTypes';
import { getLatestExerciseCredits } from '../../lib/exam/exerciseResults';
import { getObjectiveExercises } from '../../lib/exam/exercises';
import { formatPercent } from '../../lib/format/numbers';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { LinkRow } from '../ui/LinkRow';
import { RowGroup } from '../ui/RowGroup';
import { Spinner } from '../ui/Spinner';
import { openExercise } from './examNavigation';

const HEADING = 'Hands-on exercises';

const EXERCISE_TYPES: Record<Exercise['type'], { icon: LucideIcon; detail: string }> = {
    match: { icon: ArrowLeftRight, detail: 'Match' },
    order: { icon: ListOrdered, detail: 'Put in order' },
    select: { icon: ListChecks, detail: 'Choose several' },
    table: { icon: Table, detail: 'Complete the table' },
};

interface ObjectiveExercisesProps {
    objectiveId: string;
}

/** The exercises of an objective, each with its latest score. */
export const ObjectiveExercises = memo(function ObjectiveExercises({
    objectiveId,
}: ObjectiveExercisesProps): ReactElement | null {
    const { value: allExercises, hasFailed, retryLoad } = useResourceStatus(useServices().content.exercises);
    const credits = getLatestExerciseCredits(useProgress());

    if (hasFailed) {
        const retryAction = { label: 'Try again', onPress: retryLoad };
        return <Banner tone="negative" message="The exercises could not be loaded." action={retryAction} />;
    }
    if (!allExercises) {
        return (
            <RowGroup heading={HEADING}>
                <Spinner />
            </RowGroup>
        );
    }
    const exercises = getObjectiveExercises(allExercises, objectiveId);
    if (exercises.length === 0) {
        return null;
    }
    return (
        <RowGroup heading={HEADING}>
            {exercises.map(({ id, title, type }) => {
                const credit = credits.get(id);
                return (
                    <LinkRow key={id} title={title} {...EXERCISE_TYPES[type]} onPress={() => openExercise(id)}>
                        {credit !== undefined && (
                            <Badge tone={credit === 1 ? 'positive' : 'caution'} label={formatPercent(credit)} />
                        )}
                    </LinkRow>
                );
            })}
        </RowGroup>
    );
});
