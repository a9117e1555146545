/** Runs a command that returns its exit code, and prints a thrown error without its stack trace. */
export function runCommand(command: () => number): void {
    try {
        process.exitCode = command();
    } catch (error) {
        console.error(error instanceof Error ? error.message : error);
        process.exitCode = 2;
    }
}
