import axios, { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import type { Schemas } from '@models/apiTypes';
import { SECOND_MS } from '@utils/time';
import { ApiError, NetworkError } from './errors';

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;
const API_MARKER_HEADER = 'tabbas-api';

export interface ApiRequest extends AxiosRequestConfig {
  /** Epoch milliseconds by which the request must end, including a token refresh and its retry. */
  deadline?: number;
}

export interface ApiClient {
  /** Resolves the response body, or rejects with ApiError or NetworkError. */
  request<Body>(config: ApiRequest): Promise<Body>;
}

export function createApiClient(apiUrl: string, adapter: AxiosAdapter): ApiClient {
  const instance = axios.create({
    baseURL: apiUrl,
    adapter,
    validateStatus: null,
  });
  return {
    async request<Body>({ deadline = Infinity, ...config }: ApiRequest) {
      const startedAt = Date.now();
      // The native HTTP client enforces timeout, so it applies while JavaScript timers are paused.
      const timeout = Math.min(config.timeout ?? REQUEST_TIMEOUT_MS, deadline - startedAt);
      if (timeout <= 0) {
        throw new NetworkError(true);
      }
      const response = await instance.request({ ...config, timeout }).catch((error: unknown) => {
        if (!axios.isAxiosError(error)) {
          throw error;
        }
        // Android can report a timeout as ERR_NETWORK, so the elapsed time counts too.
        const hasTimeoutCode = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
        throw new NetworkError(hasTimeoutCode || Date.now() - startedAt >= timeout);
      });
      return parseResponse(response) as Body;
    },
  };
}

function parseResponse({ data, headers, status }: AxiosResponse<unknown>): unknown {
  // A captive portal can answer with any status, and truncated JSON arrives as a string.
  if (!headers[API_MARKER_HEADER] || (typeof data !== 'object' && status !== 204)) {
    throw new NetworkError(false);
  }
  if (status < 400 || isPushResponse(data)) {
    return data;
  }
  // A request for binary data does not decode its error body.
  const defaults: Schemas['ErrorResponse'] = { code: 'request_failed', message: '', fields: [] };
  throw new ApiError(status, { ...defaults, ...(data as object) });
}

/** A push reports its items' results under the statuses 409 and 422 too. */
function isPushResponse(data: unknown): boolean {
  return typeof data === 'object' && data !== null && 'results' in data;
}
