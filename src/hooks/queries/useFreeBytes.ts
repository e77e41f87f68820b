import { useQuery } from '@tanstack/react-query';

import { useDevice } from '@hooks/useServices';
import { MINUTE_MS } from '@utils/time';
import { queryKeys } from './queryKeys';

/** Returns undefined until the device has reported its free storage. */
export function useFreeBytes(): number | undefined {
  const { databaseFiles } = useDevice();
  return useQuery({
    queryKey: queryKeys.local('freeBytes'),
    queryFn: () => databaseFiles.getFreeBytes(),
    refetchInterval: MINUTE_MS,
  }).data;
}
