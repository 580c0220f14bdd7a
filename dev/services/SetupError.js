/** Something to put right on this machine. Its message is one sentence that says what to do, and is shown without a stack. */
export class SetupError extends Error {}

/** Ends a command that failed. */
export function exitWith(error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
}
