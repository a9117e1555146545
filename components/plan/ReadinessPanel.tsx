import type { StudyData } from '../../lib/study/studyData';

interface ReadinessPanelProps {
    data: StudyData;
}

export function ReadinessPanel(_props: ReadinessPanelProps): null {
    return null;
}
