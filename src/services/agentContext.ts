import type { ApiClient } from '@api/client';
import type { LocalDatabase } from '@db/database';
import type { DeviceAdapters } from '@device/deviceAdapters';
import type { Account } from '@models/account';
import type { QueueWriter } from '@sync/syncContext';
import type { SyncEngine } from '@sync/syncEngine';

/** The first parameter of each use case of a signed-in agent. */
export interface AgentContext {
  account: Account;
  api: ApiClient;
  database: LocalDatabase;
  device: DeviceAdapters;
  syncEngine: SyncEngine;
}

/** Commits a local write together with its queue items, then starts a sync. */
export async function commitAndSync<Result>(
  { database, device, syncEngine }: AgentContext,
  write: (writer: QueueWriter) => Promise<Result>,
): Promise<Result> {
  const result = await database.transact((transaction) =>
    write({ transaction, crypto: device.crypto }),
  );
  void syncEngine.sync();
  return result;
}
