import { useQueueGroups } from '@hooks/queries/useSyncStatus';
import type { QueueItem } from '@models/queue';

/** Returns the queued requests of a package and the uploads of its photos, oldest first. */
export function usePackageQueueItems(packageId: string): QueueItem[] {
  const { data: groups = [] } = useQueueGroups();
  return groups
    .flatMap((group) => group.items)
    .filter((item) => item.entityId === packageId || item.dependencyIds.includes(packageId));
}
