import { useStore } from 'zustand';

import { useServices } from './useServices';

export function useIsLocked(): boolean {
  return useStore(useServices().sessionStore, (state) => state.isLocked);
}
