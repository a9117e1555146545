import type { StudyScope } from '../../lib/study/studyData';

interface QuizButtonProps {
    scope?: StudyScope;
    label?: string;
}

export function QuizButton(_props: QuizButtonProps): null {
    return null;
}
