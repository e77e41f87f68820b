import type { UseQueryResult } from '@tanstack/react-query';

import { listStoredProfilePhotoIds } from '@db/repositories/mediaRepository';
import { media, mediaBlobs } from '@db/schema/media';
import { useLocalQuery } from './useLocalQuery';

/** The media ids of the profile photos on this device, by provider id. */
export function useProfilePhotoIds(): UseQueryResult<Record<string, string>> {
  return useLocalQuery({
    key: ['profilePhotoIds'],
    tables: [media, mediaBlobs],
    load: listStoredProfilePhotoIds,
  });
}
