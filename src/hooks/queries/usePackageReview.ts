import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { deleteReviewPresence, fetchNextPackage, putReviewPresence } from '@api/endpoints/reviews';
import { useIsForeground } from '@hooks/useIsForeground';
import { useSession } from '@hooks/useServices';
import type { Schemas } from '@models/apiTypes';
import type { PackageReview } from '@models/review';
import { openPackageReview } from '@services/reviews/openPackageReview';
import { SECOND_MS } from '@utils/time';
import { queryKeys } from './queryKeys';
import { useRemoteQuery } from './useRemoteQuery';

const HEARTBEAT_INTERVAL_MS = 15 * SECOND_MS;

export function usePackageReview(packageId: string): UseQueryResult<PackageReview> {
  return useRemoteQuery({
    key: ['packageReview', packageId],
    load: (api) => openPackageReview(api, packageId),
  });
}

export function useNextPackage(
  packageId: string,
  territoryId: string | undefined,
): UseQueryResult<Schemas['NextPackageResponse']> {
  return useRemoteQuery({
    key: ['nextPackage', packageId, territoryId],
    load: (api) => fetchNextPackage(api, packageId, territoryId),
  });
}

/** Reports the package as open while mounted, and returns the names of its other viewers. */
export function useReviewPresence(packageId: string): string[] {
  const { api } = useSession();
  const { data, isError } = useQuery({
    queryKey: queryKeys.remote('reviewPresence', packageId),
    queryFn: () => putReviewPresence(api, packageId),
    enabled: useIsForeground(),
    refetchInterval: HEARTBEAT_INTERVAL_MS,
    gcTime: 0,
  });

  useEffect(
    () => () => {
      // If this request fails, the presence expires on the server.
      deleteReviewPresence(api, packageId).catch(() => undefined);
    },
    [api, packageId],
  );

  return data && !isError ? data.names : [];
}
