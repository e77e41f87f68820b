import type { ApiClient } from '@api/client';
import type { Coordinates } from '@models/geometry';
import type { NearbyFilter, NearbyPlaceList } from '@models/place';

export function fetchNearbyPlaces(
  api: ApiClient,
  { lat, lng }: Coordinates,
  { radiusM, categoryId }: NearbyFilter,
): Promise<NearbyPlaceList> {
  return api.request({
    url: '/places/nearby',
    params: { lat, lng, radius: radiusM, category: categoryId },
  });
}
