/** A fault in the developer's environment. Its message says what to do, so it needs no stack. */
export class SetupError extends Error {}
