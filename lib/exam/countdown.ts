import { parseStudyDay, type StudyDay } from '../scheduling/studyDay';

/** Null without an exam date; negative once it has passed. */
export function countDaysUntilExam(examDate: string | null, today: StudyDay): number | null {
    return examDate === null ? null : parseStudyDay(examDate) - today;
}
