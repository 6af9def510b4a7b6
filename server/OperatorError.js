/** A fault that the operator can mend. Commands print its message, with no stack. */
export class OperatorError extends Error {}
