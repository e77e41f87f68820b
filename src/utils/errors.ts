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
