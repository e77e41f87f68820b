import { groupBy, sumBy } from '@utils/collections';
import type { QueueItem } from './queue';

/** A queue item with the values of its row that Sync status shows. */
interface QueueEntry extends QueueItem {
  providerName: string | null;
  receivedBytes: number | null;
  /** Set for an issue and for its photo. */
  issueId: string | null;
  issueText: string | null;
  messageBody: string | null;
}

/** The photos of one package that the server already has. */
interface UploadedPhotos {
  packageId: string | null;
  photoCount: number;
  byteCount: number;
}

/** One unit of unsent work as the agent sees it: a provider, an issue or a message. */
export interface QueueGroup {
  id: string;
  kind: 'provider' | 'issue' | 'message';
  title: string;
  items: QueueItem[];
  totalBytes: number;
  sentBytes: number;
  photoCount: number;
  sentPhotoCount: number;
  /** The first item that the server refused, or else the first one that failed. */
  failedItem: QueueItem | null;
}

/** A refused group does not wait for the network: it needs the agent to fix or discard an item. */
export function isGroupRefused(group: QueueGroup): boolean {
  return group.failedItem?.isRefused ?? false;
}

export function listWaitingGroups(groups: QueueGroup[]): QueueGroup[] {
  return groups.filter((group) => !isGroupRefused(group));
}

export function groupQueue(entries: QueueEntry[], uploadedPhotos: UploadedPhotos[]): QueueGroup[] {
  // A read position is not the agent's work.
  const work = entries.filter((entry) => entry.entity !== 'thread');
  const groups = groupBy(work, (entry) => entry.issueId ?? entry.providerId ?? entry.entityId);
  return [...groups].map(([id, items]) => {
    const uploads = items.filter((item) => item.op === 'upload');
    const uploaded = uploadedPhotos.filter(({ packageId }) =>
      uploads.some((item) => item.dependencyIds[0] === packageId),
    );
    const uploadedBytes = sumBy(uploaded, (photos) => photos.byteCount);
    const sentPhotoCount = sumBy(uploaded, (photos) => photos.photoCount);
    return {
      id,
      ...describeGroup(items[0]),
      items,
      totalBytes: uploadedBytes + sumBy(items, (item) => item.sizeBytes),
      sentBytes: uploadedBytes + sumBy(uploads, (item) => item.receivedBytes ?? 0),
      photoCount: sentPhotoCount + uploads.length,
      sentPhotoCount,
      failedItem:
        items.find((item) => item.isRefused) ?? items.find((item) => item.lastError) ?? null,
    };
  });
}

function describeGroup(entry: QueueEntry | undefined): Pick<QueueGroup, 'kind' | 'title'> {
  if (entry?.issueText) {
    return { kind: 'issue', title: entry.issueText };
  }
  if (entry?.messageBody) {
    return { kind: 'message', title: entry.messageBody };
  }
  return { kind: 'provider', title: entry?.providerName ?? '' };
}
