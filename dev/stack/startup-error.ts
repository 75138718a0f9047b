/** A problem on the developer's machine. Its message is one line that says what to do. */
export class StartupError extends Error {}
