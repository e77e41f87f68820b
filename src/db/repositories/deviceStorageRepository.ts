/** What the account's database holds on this phone. */
import { count, eq, or, sql } from 'drizzle-orm';

import type { Executor } from '@db/database';
import { mediaBlobs } from '@db/schema/media';
import { packages } from '@db/schema/packages';
import { summarizeUnsentWork, type UnsentWork } from '@models/unsentWork';
import { listQueueGroups } from './queueSummaryRepository';

export interface StorageUsage {
  byteCount: number;
  photoCount: number;
}

/** Includes the work for hidden providers, because a deletion request can be declined. */
export async function listUnsentWork(executor: Executor): Promise<UnsentWork[]> {
  const drafts = await executor
    .select({ id: packages.id })
    .from(packages)
    .where(or(eq(packages.state, 'draft'), eq(packages.hasUnsentEdits, true)));
  return summarizeUnsentWork(await listQueueGroups(executor), drafts.length);
}

export async function getStorageUsage(executor: Executor): Promise<StorageUsage> {
  const [usage] = await executor
    .select({
      byteCount: sql<number>`(select page_count * page_size from pragma_page_count, pragma_page_size)`,
      photoCount: count(),
    })
    .from(mediaBlobs);
  return usage as StorageUsage;
}
