import { updateMedia } from '@db/repositories/mediaRepository';
import type { BitmapLoader } from '@device/capture';
import { listPortfolioPhotos } from '@models/media';
import type { AgentContext } from '@services/agentContext';
import { encodePhoto } from '@services/media/encodePhoto';
import { addPackagePhoto, commitPackageEdit } from './editPackage';

/** Adds picked photos as past work. Resolves the count of those that could not be decoded. */
export async function importPortfolioPhotos(
  context: AgentContext,
  packageId: string,
  loaders: BitmapLoader[],
): Promise<number> {
  let unreadableCount = 0;
  for (const loadBitmap of loaders) {
    const bitmap = await loadBitmap().catch(() => null);
    if (bitmap) {
      const photo = await encodePhoto(bitmap);
      await addPackagePhoto(context, packageId, { ...photo, kind: 'portfolio', source: 'library' });
    } else {
      unreadableCount += 1;
    }
  }
  return unreadableCount;
}

/** Swaps a photo with the previous one (offset -1) or the next one (offset 1). */
export function movePortfolioPhoto(
  context: AgentContext,
  packageId: string,
  mediaId: string,
  offset: -1 | 1,
): Promise<void> {
  return commitPackageEdit(context, packageId, async (transaction, { media }) => {
    const photos = listPortfolioPhotos(media);
    const index = photos.findIndex(({ id }) => id === mediaId);
    const [photo, neighbor] = [photos[index], photos[index + offset]];
    if (photo && neighbor) {
      await updateMedia(transaction, photo.id, { sortOrder: neighbor.sortOrder });
      await updateMedia(transaction, neighbor.id, { sortOrder: photo.sortOrder });
    }
  });
}
