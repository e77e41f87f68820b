import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@hooks/useServices';
import type { EncodedPhoto } from '@models/media';
import { loadPhotoUri } from '@services/media/photos';
import { MINUTE_MS } from '@utils/time';
import { queryKeys } from './queryKeys';

export function usePhotoUri(mediaId: string, variant: keyof EncodedPhoto): UseQueryResult<string> {
  const session = useSession();
  return useQuery({
    queryKey: queryKeys.photo(mediaId, variant),
    queryFn: () => loadPhotoUri(session, mediaId, variant),
    staleTime: Infinity,
    gcTime: MINUTE_MS,
  });
}
