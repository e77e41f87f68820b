import { resolve } from 'node:path';

/** Replaces react-native-keychain, with its real enums and functions that succeed. */
export const keychainMock = {
  ...jest.requireActual<object>(resolve('node_modules/react-native-keychain/src/enums')),
  getGenericPassword: jest.fn(async () => ({ password: 'stored' })),
  setGenericPassword: jest.fn(async () => ({ storage: 'keychain' })),
  resetGenericPassword: jest.fn(async () => true),
};
