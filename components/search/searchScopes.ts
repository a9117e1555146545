export const SEARCH_SCOPES = [
    { value: 'cards', label: 'Cards' },
    { value: 'glossary', label: 'Glossary' },
] as const;

export type SearchScope = (typeof SEARCH_SCOPES)[number]['value'];
