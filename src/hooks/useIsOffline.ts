import { useStore } from 'zustand';

import { useServices } from './useServices';

export function useIsOffline(): boolean {
  return useStore(useServices().syncStore, (state) => state.connectionType === 'none');
}
