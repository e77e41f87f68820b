/** The providers part of the recovery from a server restore. */
import type { Provider, ProviderChanges } from '@models/provider';
import { enqueueProvider } from './enqueue';
import { enqueueDeletionRequest } from './recordPayloads';
import type { QueueWriter } from './syncContext';

export function requeueOutdatedProvider(
  writer: QueueWriter,
  localCopy: Provider,
  restoredRecord: Provider,
): Promise<void> {
  return enqueueProvider(writer, localCopy.id, {
    territoryId: restoredRecord.territoryId,
    changes: selectAgentFields(localCopy),
  });
}

/** Sends initial values, because a colleague may have sent the provider again and edited it. */
export function requeueMissingProvider(writer: QueueWriter, localCopy: Provider): Promise<void> {
  return enqueueProvider(writer, localCopy.id, {
    territoryId: localCopy.territoryId,
    initial: selectAgentFields(localCopy),
    changes: {},
  });
}

/** The device does not keep the note. The server ignores a request for a hidden provider. */
export async function requeueDeletionRequest(
  writer: QueueWriter,
  { id, deletionRequested }: Provider,
): Promise<void> {
  if (deletionRequested) {
    await enqueueDeletionRequest(writer, { providerId: id, note: null });
  }
}

function selectAgentFields(provider: Provider): ProviderChanges {
  const { businessName, contactName, address, lat, lng, pinSource, categoryIds } = provider;
  return {
    businessName,
    contactName,
    address,
    lat,
    lng,
    pinSource,
    categoryIds,
    phone: provider.phone ?? undefined,
    pinMovedAt: provider.pinMovedAt ?? undefined,
    externalPlaceId: provider.externalPlaceId ?? undefined,
  };
}
