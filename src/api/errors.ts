import type { Schemas } from '@models/apiTypes';
import { ExpectedError } from '@utils/errors';

/** The API answered with an error. */
export class ApiError extends ExpectedError {
  readonly status: number;
  readonly body: Schemas['ErrorResponse'];

  constructor(status: number, body: Schemas['ErrorResponse']) {
    super(`HTTP ${status} ${body.code}: ${body.message}`);
    this.status = status;
    this.body = body;
  }
}

/** No response came from the API. Unlike an AxiosError, it holds no token or request body. */
export class NetworkError extends ExpectedError {
  readonly isTimeout: boolean;

  constructor(isTimeout: boolean) {
    super(isTimeout ? 'request timed out' : 'API is unreachable');
    this.isTimeout = isTimeout;
  }
}

export function hasStatus(error: unknown, ...statuses: number[]): error is ApiError {
  return error instanceof ApiError && statuses.includes(error.status);
}
