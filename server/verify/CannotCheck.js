/** The ledger could not be read, which says nothing for or against it. */
export class CannotCheck extends Error {}
