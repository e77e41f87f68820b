import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { nativeSecureStorage } from './secureStorage';

jest.mock('react-native-keychain', () => require('@dev/testing/keychainMock').keychainMock);

it('stores an item for this device only, readable while the phone is locked', async () => {
  await nativeSecureStorage.setItem('databaseKey.1', 'secret');

  expect(setGenericPassword).toHaveBeenCalledWith('databaseKey.1', 'secret', {
    service: 'databaseKey.1',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the keychain does not store an item', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(nativeSecureStorage.setItem('databaseKey.1', 'secret')).rejects.toThrow(
    'did not store',
  );
});

it('resolves null for a missing item', async () => {
  jest.mocked(getGenericPassword).mockResolvedValueOnce(false);

  expect(await nativeSecureStorage.getItem('databaseKey.1')).toBeNull();
});

it('does not report an unreadable item as missing', async () => {
  jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('decryption failed'));

  await expect(nativeSecureStorage.getItem('databaseKey.1')).rejects.toThrow('decryption failed');
});
