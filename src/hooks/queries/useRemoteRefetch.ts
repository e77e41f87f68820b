import { useQueryClient } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';

/** Returns a function that refetches every remote query, since they usually fail together. */
export function useRemoteRefetch(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: queryKeys.remote() });
}
