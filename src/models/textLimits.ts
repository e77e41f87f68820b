/** The server's limit for every reason and note: Reason in server/tabbas/schemas.py. */
export const MAX_REASON_LENGTH = 500;
