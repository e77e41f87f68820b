/** Reads a test phone's database. */
import { findPackageDetails } from '@db/repositories/packageRepository';
import { listQueueItems } from '@db/repositories/queueRepository';
import { providers } from '@db/schema/providers';
import type { FakeBackend } from '@dev/fakes/fakeBackend';
import type { Schemas } from '@models/apiTypes';
import type { PackageDetails } from '@models/package';
import type { QueueItem } from '@models/queue';
import type { TestPhone } from './testPhone';

export function readQueue({ agent }: TestPhone): Promise<QueueItem[]> {
  return listQueueItems(agent.database.reader);
}

export function readPackage(
  { agent }: TestPhone,
  packageId: string,
): Promise<PackageDetails | null> {
  return findPackageDetails(agent.database.reader, agent.account.id, packageId);
}

export async function readProviderNames({ agent }: TestPhone): Promise<string[]> {
  const rows = await agent.database.reader.select().from(providers).orderBy(providers.businessName);
  return rows.map((row) => row.businessName);
}

/** Lists every item that the backend received, replays included. */
export function listPushedItems(backend: FakeBackend): Schemas['PushItem'][] {
  return backend.requests
    .filter(({ route }) => route === 'POST /sync/push')
    .flatMap(({ body }) => (body as Schemas['PushRequest']).items);
}
