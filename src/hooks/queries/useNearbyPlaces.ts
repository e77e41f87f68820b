import type { UseQueryResult } from '@tanstack/react-query';

import { fetchNearbyPlaces } from '@api/endpoints/places';
import { listSavedPlaceIds } from '@db/repositories/prospectRepository';
import { providers } from '@db/schema/providers';
import { useIsScreenActive } from '@hooks/useIsScreenActive';
import type { Coordinates } from '@models/geometry';
import type { NearbyFilter, NearbyPlace, NearbyPlaceList } from '@models/place';
import { useLocalQuery } from './useLocalQuery';
import { useRemoteQuery } from './useRemoteQuery';

/** Uses no data while another screen covers the results. */
export function useNearbyPlaces(
  origin: Coordinates,
  filter: NearbyFilter,
): UseQueryResult<NearbyPlaceList> {
  return useRemoteQuery({
    key: ['nearbyPlaces', origin.lat, origin.lng, filter],
    load: (api) => fetchNearbyPlaces(api, origin, filter),
    isEnabled: useIsScreenActive(),
  });
}

/** Includes the places whose provider is still queued, which the server reports as unsaved. */
export function useSavedPlaceIds(places: NearbyPlace[]): UseQueryResult<string[]> {
  const placeIds = places.map((place) => place.placeId);
  return useLocalQuery({
    key: ['savedPlaceIds', placeIds],
    tables: [providers],
    load: (executor) => listSavedPlaceIds(executor, placeIds),
  });
}
