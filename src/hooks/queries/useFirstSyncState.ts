import { useStore } from 'zustand';

import { useServices } from '@hooks/useServices';
import { useLastSyncAt } from './useProfile';

/** Until it is `complete`, a missing row may still be on the server. */
export function useFirstSyncState(): 'running' | 'blocked' | 'complete' {
  const { data: lastSyncAt } = useLastSyncAt();
  const isUnreachable = useStore(
    useServices().syncStore,
    (state) => state.connectionType === 'none' || state.lastError !== null,
  );
  if (lastSyncAt) {
    return 'complete';
  }
  return lastSyncAt === null && isUnreachable ? 'blocked' : 'running';
}
