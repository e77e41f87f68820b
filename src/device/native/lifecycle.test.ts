import { AppState, type AppStateStatus } from 'react-native';

import { createNativeLifecycle } from './lifecycle';

function recordIsForeground(initialStatus: AppStateStatus, laterStatuses: AppStateStatus[]) {
  AppState.currentState = initialStatus;
  const values: boolean[] = [];
  createNativeLifecycle().state$.subscribe((state) => values.push(state.isForeground));
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall ?? [];
  laterStatuses.forEach((status) => listener?.(status));
  return values;
}

it('reports no change for an iOS system dialog', () => {
  expect(recordIsForeground('active', ['inactive', 'active'])).toEqual([true]);
});

it('reports leaving and returning', () => {
  expect(recordIsForeground('active', ['inactive', 'background', 'active'])).toEqual([
    true,
    false,
    true,
  ]);
});

it('starts in the background in a headless launch', () => {
  expect(recordIsForeground('background', [])).toEqual([false]);
});
