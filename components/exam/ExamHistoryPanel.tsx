export function ExamHistoryPanel(): null {
    return null;
}
