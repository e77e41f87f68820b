import { and, count, eq, getTableColumns, inArray, or, sum } from 'drizzle-orm';

import type { Executor } from '@db/database';
import { issues } from '@db/schema/issues';
import { media } from '@db/schema/media';
import { messages } from '@db/schema/messages';
import { providers } from '@db/schema/providers';
import { queueItems } from '@db/schema/queue';
import { groupQueue, type QueueGroup } from '@models/queueSummary';
import { isProviderVisible } from './providerRepository';

export async function listQueueGroups(executor: Executor): Promise<QueueGroup[]> {
  const entries = await executor
    .select({
      ...getTableColumns(queueItems),
      providerName: providers.businessName,
      receivedBytes: media.receivedBytes,
      issueId: issues.id,
      issueText: issues.text,
      messageBody: messages.body,
    })
    .from(queueItems)
    .leftJoin(providers, and(eq(providers.id, queueItems.providerId), isProviderVisible))
    .leftJoin(media, eq(media.id, queueItems.entityId))
    .leftJoin(
      issues,
      or(eq(issues.id, queueItems.entityId), eq(issues.mediaId, queueItems.entityId)),
    )
    .leftJoin(messages, eq(messages.id, queueItems.entityId))
    .orderBy(queueItems.sequence);
  const queuedProviderIds = executor.select({ id: queueItems.providerId }).from(queueItems);
  const uploadedPhotos = await executor
    .select({
      packageId: media.packageId,
      photoCount: count(),
      byteCount: sum(media.bytes).mapWith(Number),
    })
    .from(media)
    .where(and(eq(media.uploadState, 'uploaded'), inArray(media.providerId, queuedProviderIds)))
    .groupBy(media.packageId);
  return groupQueue(entries, uploadedPhotos);
}
