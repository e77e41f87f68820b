import { ApiError, NetworkError } from '@api/errors';
import { isStorageFullError } from '@db/database';
import { logError } from '@utils/errors';
import { LockoutError, WrongPasswordError } from './session/passwordErrors';

const EXPECTED_ERROR_CLASSES = [ApiError, NetworkError, LockoutError, WrongPasswordError];

/** Logs an error that the user sees only as "Something went wrong". */
export function logUnexpectedError(operationName: string, error: unknown): void {
  const isExpected =
    EXPECTED_ERROR_CLASSES.some((errorClass) => error instanceof errorClass) ||
    isStorageFullError(error);
  if (!isExpected) {
    logError(operationName, error);
  }
}
