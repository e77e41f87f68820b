/** Returns the last error in the chain of `cause` properties. */
export function getRootCause(error: unknown): unknown {
  return error instanceof Error && 'cause' in error && error.cause
    ? getRootCause(error.cause)
    : error;
}
