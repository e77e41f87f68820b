/** A failure that is not a defect and has its own message for the user, so it is not logged. */
export class ExpectedError extends Error {}

/** Returns the last error in the chain of `cause` properties. */
export function getRootCause(error: unknown): unknown {
  return error instanceof Error && 'cause' in error && error.cause
    ? getRootCause(error.cause)
    : error;
}

/** Logs only the root cause: Drizzle's wrapper lists parameters, which can hold identity data. */
export function logError(operationName: string, error: unknown): void {
  console.error(`${operationName} failed: ${String(getRootCause(error))}`);
}

export function isStorageFullError(error: unknown): boolean {
  return String(getRootCause(error)).includes('database or disk is full');
}

/** Logs an error that the user sees only as "Something went wrong". */
export function logUnexpectedError(operationName: string, error: unknown): void {
  if (!(error instanceof ExpectedError || isStorageFullError(error))) {
    logError(operationName, error);
  }
}
