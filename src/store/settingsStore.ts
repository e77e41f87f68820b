import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type Mutate, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@device/storage';

export interface SettingsState {
  theme: 'system' | 'light' | 'dark';
  isWifiOnly: boolean;
}

export type SettingsStore = Mutate<StoreApi<SettingsState>, [['zustand/persist', unknown]]>;

/** `setState` writes through to preferences; `persist.rehydrate` loads the stored values. */
export function createSettingsStore(preferences: KeyValueStorage): SettingsStore {
  return createStore<SettingsState>()(
    persist((): SettingsState => ({ theme: 'system', isWifiOnly: false }), {
      name: 'settings',
      storage: createJSONStorage(() => preferences),
      skipHydration: true,
    }),
  );
}
