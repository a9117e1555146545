export function BackgroundTasks(): null {
    return null;
}
