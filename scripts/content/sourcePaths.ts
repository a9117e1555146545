export const CONTENT_DIRECTORY = 'content';
export const CARDS_DIRECTORY = 'content/cards';
export const FORMS_DIRECTORY = 'content/exams';
export const MANIFEST_FILE = 'content/exam.yaml';
export const TOPICS_FILE = 'content/syllabus/topics.yaml';
export const SYLLABUS_ACRONYMS_FILE = 'content/syllabus/acronyms.yaml';
export const GLOSSARY_FILE = 'content/glossary.yaml';
export const NON_ACRONYMS_FILE = 'content/non-acronyms.yaml';
export const ACRONYM_CARDS_FILE = 'content/acronym-cards.yaml';

export function getCardsFile(objectiveId: string): string {
    return `${CARDS_DIRECTORY}/${objectiveId}.yaml`;
}

export function getPrimerFile(objectiveId: string): string {
    return `content/primers/${objectiveId}.yaml`;
}

export function getFormFile(formId: string): string {
    return `${FORMS_DIRECTORY}/${formId}.yaml`;
}

export function getExercisesFile(domainId: string): string {
    return `content/exercises/${Number.parseInt(domainId, 10)}.yaml`;
}

export function getSheetFile(sheetId: string): string {
    return `content/sheets/${sheetId}.yaml`;
}
