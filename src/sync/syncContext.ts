import type { ApiClient } from '@api/client';
import type { Executor, LocalDatabase } from '@db/database';
import type { Crypto } from '@device/system';
import type { RequestSizes } from './requestSizes';

export interface SyncContext {
  accountId: string;
  api: ApiClient;
  database: LocalDatabase;
  crypto: Crypto;
  sizes: RequestSizes;
}

/** What adding to the queue needs. A local write and its item share the transaction. */
export interface QueueWriter {
  transaction: Executor;
  crypto: Crypto;
}
