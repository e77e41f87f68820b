import { AppState, type AppStateStatus } from 'react-native';
import { BehaviorSubject } from 'rxjs';

import type { AppLifecycle, LifecycleState } from '@device/system';

export function createNativeLifecycle(): AppLifecycle {
  const state$ = new BehaviorSubject(convertAppState(AppState.currentState));
  AppState.addEventListener('change', (status) => {
    const state = convertAppState(status);
    if (state.isForeground !== state$.value.isForeground) {
      state$.next(state);
    }
  });
  return { state$: state$.asObservable() };
}

function convertAppState(status: AppStateStatus): LifecycleState {
  // iOS is `inactive` under Face ID, a permission dialog or the notification centre.
  return { isForeground: status !== 'background', changedAt: Date.now() };
}
