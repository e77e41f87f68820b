import type { UseQueryResult } from '@tanstack/react-query';

import { storedProgress } from '@db/repositories/profileRepository';
import type { MonthProgress } from '@models/progress';
import { useStoredValue } from './useLocalQuery';

/** The signed-in agent's monthly figures, as the server last reported them. */
export function useOwnProgress(): UseQueryResult<MonthProgress[]> {
  return useStoredValue(storedProgress);
}
