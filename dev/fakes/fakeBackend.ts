import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';

import type { Schemas } from '@models/apiTypes';
import { FakeSyncStore } from './fakeSyncStore';

export interface FakeResponse {
  status?: number;
  data?: unknown;
  /** Defaults to the API's marker header. */
  headers?: Record<string, string>;
}

export interface FakeRequest {
  /** The method and path, such as "GET /sync/pull". */
  route: string;
  body: unknown;
  config: InternalAxiosRequestConfig;
}

type Respond = () => Promise<FakeResponse>;
/** respond runs the handler that this one overrides. */
export type FakeHandler = (
  request: FakeRequest,
  respond: Respond,
) => FakeResponse | Promise<FakeResponse>;

/** Serves the category and sync routes from memory. Tests stub any other route. */
export class FakeBackend {
  readonly store: FakeSyncStore;
  readonly requests: FakeRequest[] = [];
  private handlers: { routePrefix: string; handle: FakeHandler }[] = [];

  constructor(account: Schemas['AccountRecord']) {
    const store = new FakeSyncStore(account);
    this.store = store;
    this.stub('GET /categories', () => ({ data: { items: store.listRows('categories') } }));
    this.stub('GET /sync/pull', ({ config }) => ({
      data: store.pull(config.params.since, config.params.limit),
    }));
    this.stub('POST /sync/push', ({ body }) => {
      const data = store.push(body as Schemas['PushRequest']);
      return { status: data.results.some(({ status }) => status === 'stale') ? 409 : 200, data };
    });
  }

  /** Overrides the routes that start with routePrefix. Returns a function that removes the stub. */
  stub(routePrefix: string, handle: FakeHandler): () => void {
    const handler = { routePrefix, handle };
    this.handlers.unshift(handler);
    return () => {
      this.handlers = this.handlers.filter((other) => other !== handler);
    };
  }

  readonly httpAdapter: AxiosAdapter = async (config) => {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const request = {
      route,
      config,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    this.requests.push(request);
    const matches = this.handlers.filter(({ routePrefix }) => route.startsWith(routePrefix));
    const runHandler = async (index: number): Promise<FakeResponse> =>
      matches[index]?.handle(request, () => runHandler(index + 1)) ??
      buildErrorResponse(404, 'not_found');
    const { status = 200, data = {}, headers = { 'tabbas-api': '1' } } = await runHandler(0);
    return { status, statusText: '', data, headers, config };
  };
}

export function buildErrorResponse(status: number, code: string): FakeResponse {
  return { status, data: { code, message: code, fields: [] } };
}
