import type { AxiosAdapter } from 'axios';
import type { Observable } from 'rxjs';

/** `cellular` stands for any metered connection. */
export type ConnectionType = 'wifi' | 'cellular' | 'none';

export interface NetworkMonitor {
  /** What the OS reports; the server may still be unreachable, or reachable with `none`. */
  getConnectionType(): Promise<ConnectionType>;
  /** Emits the current value on subscription, then each change. */
  connectionType$: Observable<ConnectionType>;
}

export interface Transport {
  httpAdapter: AxiosAdapter;
  /** Holds a socket open while subscribed, and emits whenever the server may have new data. */
  observeServerChanges(apiUrl: string, getAccessToken: () => string): Observable<void>;
}
