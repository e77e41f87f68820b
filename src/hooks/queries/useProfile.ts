import type { UseQueryResult } from '@tanstack/react-query';

import { storedLastSyncAt, storedTerritory } from '@db/repositories/profileRepository';
import type { Territory } from '@models/territory';
import { useStoredValue } from './useLocalQuery';

/** The data is null for an agent without a territory, and before the first pull. */
export function useTerritory(): UseQueryResult<Territory | null> {
  return useStoredValue(storedTerritory);
}

/** The data is null until the first pull has completed. */
export function useLastSyncAt(): UseQueryResult<number | null> {
  return useStoredValue(storedLastSyncAt);
}
