import { useMemo } from 'react';

import { readJpegSize } from '@models/jpeg';
import { decodeDataUri } from '@utils/dataUri';
import { usePhotoUri } from './usePhotoUri';

/** Returns width divided by height, or null until the thumbnail has loaded. */
export function usePhotoAspectRatio(mediaId: string): number | null {
  const { data: uri } = usePhotoUri(mediaId, 'thumbnail');
  return useMemo(() => {
    const size = uri ? readJpegSize(decodeDataUri(uri)) : null;
    return size?.height ? size.width / size.height : null;
  }, [uri]);
}
