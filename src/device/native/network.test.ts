import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNativeNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), refresh: jest.fn() }));

it('turns off the reachability probe', () => {
  createNativeNetwork();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall ?? [];
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});

it.each([
  { type: 'wifi', isConnected: true, isConnectionExpensive: false, expectedType: 'wifi' },
  { type: 'wifi', isConnected: true, isConnectionExpensive: true, expectedType: 'cellular' },
  { type: 'cellular', isConnected: true, isConnectionExpensive: true, expectedType: 'cellular' },
  { type: 'unknown', isConnected: null, isConnectionExpensive: false, expectedType: 'cellular' },
  { type: 'none', isConnected: false, isConnectionExpensive: false, expectedType: 'none' },
])(
  'reports $type with isConnectionExpensive=$isConnectionExpensive as $expectedType',
  async ({ type, isConnected, isConnectionExpensive, expectedType }) => {
    const state = { type, isConnected, details: { isConnectionExpensive } } as NetInfoState;
    jest.mocked(NetInfo.refresh).mockResolvedValue(state);

    expect(await createNativeNetwork().getConnectionType()).toBe(expectedType);
  },
);
