import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getTableName } from 'drizzle-orm';

import {
  getStorageUsage,
  listUnsentWork,
  type StorageUsage,
} from '@db/repositories/deviceStorageRepository';
import { media, mediaBlobs } from '@db/schema/media';
import { packages } from '@db/schema/packages';
import { queueItems } from '@db/schema/queue';
import { useSession } from '@hooks/useServices';
import type { UnsentWork } from '@models/unsentWork';
import { queryKeys } from './queryKeys';
import { useLocalQuery } from './useLocalQuery';

export function useStorageUsage(): UseQueryResult<StorageUsage> {
  return useLocalQuery({
    key: ['storageUsage'],
    tables: [media, mediaBlobs],
    load: getStorageUsage,
  });
}

/** The data is empty for a reviewer, whose phone stores no work. */
export function useUnsentWork(): UseQueryResult<UnsentWork[]> {
  const { agent } = useSession();
  return useQuery({
    queryKey: queryKeys.local('unsentWork'),
    queryFn: () => (agent ? listUnsentWork(agent.database.reader) : []),
    meta: { tableNames: [queueItems, packages].map(getTableName) },
    gcTime: 0,
  });
}
