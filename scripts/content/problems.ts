export interface Location {
    /** Relative to the project root. */
    file: string;
    /** The card, item or entry within the file. */
    id?: string;
}

export interface Problem extends Location {
    message: string;
}

export function createProblems({ file, id }: Location, messages: string[]): Problem[] {
    return messages.map((message) => ({ file, id, message }));
}

export function formatLocation({ file, id }: Location): string {
    return id === undefined ? file : `${file} [${id}]`;
}

export function formatProblem(problem: Problem): string {
    return `${formatLocation(problem)}: ${problem.message}`;
}
